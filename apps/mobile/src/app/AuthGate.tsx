import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { createAuthenticator, type AuthSession } from '../account/authenticator.ts';
import { cancelReminders } from '../features/calendar/reminders.ts';
import { SignInScreen } from '../features/signIn/SignInScreen.tsx';
import { usePlatform } from '../platform/platform.ts';
import { createQueryClient } from '../sync/queryClient.ts';
import { Screen } from '../ui/Screen.tsx';
import { AccountProvider } from './AccountProvider.tsx';
import { SignedInApp } from './SignedInApp.tsx';

export function AuthGate(): ReactElement {
  const platform = usePlatform();
  // Undefined until the keychain has been read.
  const [session, setSession] = useState<AuthSession | null>();
  const [authenticator] = useState(() => createAuthenticator(platform, setSession));
  const [signedOutQueryClient] = useState(createQueryClient);

  useEffect(() => {
    const restoration = authenticator.restoreSession();
    return platform.device.subscribeToConnectivity((isOnline) => {
      if (isOnline) {
        void restoration.then(() => authenticator.revokeEndedSessions());
      }
    });
  }, [authenticator, platform]);

  useEffect(() => {
    platform.crashReporter.setUserId(session?.userId ?? null);
    if (session === null) {
      cancelReminders(platform);
    }
  }, [platform, session]);

  if (session === undefined) {
    return <Screen>{null}</Screen>;
  }
  if (session === null) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <SignInScreen onSignedIn={(credentials) => authenticator.startSession(credentials)} />
      </QueryClientProvider>
    );
  }
  return (
    <AccountProvider key={session.userId} session={session}>
      <SignedInApp />
    </AccountProvider>
  );
}
