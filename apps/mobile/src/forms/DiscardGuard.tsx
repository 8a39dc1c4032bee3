import { useState, type ReactElement } from 'react';
import { useBackGuard } from '../navigation/useBackGuard.ts';
import { useNavigation } from '../navigation/useNavigation.ts';
import { ConfirmSheet } from '../ui/ConfirmSheet.tsx';

/** Asks before back navigation discards what the member entered on this screen. */
export function DiscardGuard({ isDirty }: { isDirty: boolean }): ReactElement | null {
  const { closeScreen } = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  useBackGuard(isDirty, () => setIsAsking(true));

  if (!isAsking) {
    return null;
  }
  return (
    <ConfirmSheet
      title="Discard changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={closeScreen}
      onClose={() => setIsAsking(false)}
    />
  );
}
