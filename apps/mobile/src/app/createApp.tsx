import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext, type Platform } from '../platform/platform.ts';
import { AuthGate } from './AuthGate.tsx';
import { ErrorBoundary } from './ErrorBoundary.tsx';

export function createApp(platform: Platform): ComponentType {
  return function App(): ReactElement {
    return (
      <PlatformContext value={platform}>
        <SafeAreaProvider initialMetrics={platform.safeAreaMetrics}>
          <ErrorBoundary onError={platform.crashReporter.recordError}>
            <AuthGate />
          </ErrorBoundary>
        </SafeAreaProvider>
      </PlatformContext>
    );
  };
}
