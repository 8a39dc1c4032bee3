import { useAtomValue, useSetAtom } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { useBackGuard } from '../../navigation/useBackGuard.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/scrolling.tsx';
import { DiscardSessionSheet } from './DiscardSessionSheet.tsx';
import { addTimerEventAtom, timerPositionAtom } from './sessionAtoms.ts';

/** Every launch restores the session, so one that cannot render must be possible to end. */
export function SessionErrorScreen({ onRemount }: { onRemount: () => void }): ReactElement {
  const isTimerActive = useAtomValue(timerPositionAtom) !== null;
  const addTimerEvent = useSetAtom(addTimerEventAtom);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useBackGuard(true, () => setIsConfirmingDiscard(true));

  const openSummary = (): void => {
    addTimerEvent('end');
    onRemount();
  };
  const footer = (
    <>
      <Button variant="filled" label="Try again" onPress={onRemount} />
      {isTimerActive ? (
        <Button label="End workout" onPress={openSummary} />
      ) : (
        <Button variant="danger" label="Discard" onPress={() => setIsConfirmingDiscard(true)} />
      )}
    </>
  );
  return (
    <Screen title="Workout" footer={footer}>
      <ScrollContent>
        <EmptyState
          icon={CircleAlert}
          title="Can’t show this workout"
          message="Your progress so far is safe on this phone."
        />
      </ScrollContent>
      {isConfirmingDiscard && <DiscardSessionSheet onClose={() => setIsConfirmingDiscard(false)} />}
    </Screen>
  );
}
