import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Provider as StoreProvider } from 'jotai';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { AuthSession } from '../account/authenticator.ts';
import { createAccount } from '../account/createAccount.ts';
import { usePlatform } from '../platform/platform.ts';
import { createPersistOptions } from '../sync/queryClient.ts';

export function AccountProvider({
  session,
  children,
}: {
  session: AuthSession;
  children: ReactNode;
}): ReactElement {
  const platform = usePlatform();
  const [account] = useState(() => createAccount(platform, session));
  const [persistOptions] = useState(() => createPersistOptions(account.storage));
  useEffect(() => {
    return persistOptions.cancelPendingWrite;
  }, [persistOptions]);
  return (
    <StoreProvider store={account.store}>
      <PersistQueryClientProvider client={account.queryClient} persistOptions={persistOptions}>
        {children}
      </PersistQueryClientProvider>
    </StoreProvider>
  );
}
