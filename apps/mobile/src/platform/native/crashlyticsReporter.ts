import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../crashReporter.ts';

/** Resolves to null in a build without a Firebase configuration file. */
async function connectToCrashlytics(): Promise<CrashReporter | null> {
  // Importing a Firebase package throws when its native module is not linked.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return null;
  }
  const { getCrashlytics, recordError, setUserId } =
    await import('@react-native-firebase/crashlytics');
  // This also installs the handler for uncaught JavaScript errors.
  const crashlytics = getCrashlytics();
  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error) =>
      recordError(crashlytics, error instanceof Error ? error : new Error(String(error))),
  };
}

export function createCrashlyticsReporter(): CrashReporter {
  const connection = connectToCrashlytics().catch(() => null);
  // A rejection here would be reported as unhandled, and so would call this again.
  const callReporter = (callback: (reporter: CrashReporter | null) => void): void =>
    void connection.then(callback).catch(() => null);
  return {
    setUserId: (userId) => callReporter((reporter) => reporter?.setUserId(userId)),
    recordError: (error) => callReporter((reporter) => reporter?.recordError(error)),
  };
}
