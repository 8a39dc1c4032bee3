import type { ComponentType, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlatformContext, type Platform } from '../platform/platform.ts';
import { ErrorBoundary } from '../ui/ErrorBoundary.tsx';
import { AppErrorScreen } from './AppErrorScreen.tsx';
import { AuthGate } from './AuthGate.tsx';

export function createApp(platform: Platform): ComponentType {
  return function App(): ReactElement {
    return (
      <PlatformContext value={platform}>
        <SafeAreaProvider initialMetrics={platform.safeAreaMetrics}>
          <ErrorBoundary
            onError={platform.crashReporter.recordError}
            renderFallback={(remountApp) => <AppErrorScreen onRemount={remountApp} />}
          >
            <AuthGate />
          </ErrorBoundary>
        </SafeAreaProvider>
      </PlatformContext>
    );
  };
}
