import { useState, type ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { removeWrite, setWriteFailure, type WriteEntry } from '../../sync/writeQueue.ts';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { ButtonRow } from '../../ui/ButtonRow.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';

/** The reason why the server refused `entry`, with Retry and Discard. */
export function FailedWriteActions({ entry }: { entry: WriteEntry }): ReactElement {
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <AppText variant="secondary" color="danger">
        {entry.failureText}
      </AppText>
      <ButtonRow>
        <Button label="Retry" onPress={() => setWriteFailure(account, entry.id, null)} />
        <Button variant="danger" label="Discard" onPress={() => setIsConfirming(true)} />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title="Discard this change?"
          message="It exists only on this phone, so it will be gone for good."
          confirmLabel="Discard change"
          isDestructive
          onConfirm={() => removeWrite(account, entry.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
