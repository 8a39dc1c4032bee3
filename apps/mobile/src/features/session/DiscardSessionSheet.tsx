import { useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useNavigation } from '../../navigation/useNavigation.ts';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { activeSessionAtom } from './sessionAtoms.ts';

export function DiscardSessionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const setActiveSession = useSetAtom(activeSessionAtom);
  const { closeScreen } = useNavigation();
  const discardSession = (): void => {
    setActiveSession(null);
    closeScreen();
  };
  return (
    <ConfirmSheet
      title="Discard this workout?"
      message="It won’t be logged or count toward your week."
      confirmLabel="Discard workout"
      cancelLabel="Keep it"
      isDestructive
      onConfirm={discardSession}
      onClose={onClose}
    />
  );
}
