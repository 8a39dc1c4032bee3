import { formatCount } from '@coached/domain/text';
import { useAtomValue } from 'jotai';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { writeQueueAtom } from '../../sync/writeQueue.ts';
import { Button } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

export function SignOutButton(): ReactElement {
  const { signOut } = useAccount();
  const unsyncedCount = useAtomValue(writeQueueAtom).length;
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmation =
    unsyncedCount === 0
      ? {
          message: 'Everything is synced. Reminders stop until you sign in again.',
          confirmLabel: 'Sign out now',
        }
      : {
          message: `You have ${formatCount(unsyncedCount, 'unsynced change')}. Unsynced changes stay on this phone until you sign in here again.`,
          confirmLabel: 'Sign out anyway',
          isDestructive: true,
        };
  return (
    <>
      <Button icon={LogOut} label="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          {...confirmation}
          title="Sign out?"
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
