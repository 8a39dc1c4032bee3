import type { Workout } from '@coached/domain/workout';
import { useSetAtom } from 'jotai';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactElement } from 'react';
import { useAccount } from '../../../account/account.ts';
import { useBackGuard } from '../../../navigation/useBackGuard.ts';
import { ConfirmSheet } from '../../../ui/ConfirmSheet.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/Screen.tsx';
import { addTimerEventAtom, type TimerPosition } from '../sessionAtoms.ts';
import { startTimerEffects } from '../startTimerEffects.ts';
import { MainTap } from './MainTap.tsx';
import { MovementPanel } from './MovementPanel.tsx';
import { formatPhase, getPhaseColor } from './phase.ts';
import { PhaseBand } from './PhaseBand.tsx';
import { PlayerButton } from './PlayerButton.tsx';
import { PlayerClock } from './PlayerClock.tsx';

export function SessionPlayer({
  workout,
  position,
}: {
  workout: Workout;
  position: TimerPosition;
}): ReactElement {
  const account = useAccount();
  const addTimerEvent = useSetAtom(addTimerEventAtom);
  // The session ends when End was pressed, not when the question is answered.
  const [endRequestedAtMs, setEndRequestedAtMs] = useState<number | null>(null);
  const requestEnd = (): void => setEndRequestedAtMs(account.platform.clock.getNowMs());
  useBackGuard(true, requestEnd);
  useEffect(() => startTimerEffects(account, workout.title), [account, workout.title]);

  const color = getPhaseColor(position);
  const controls = (
    <>
      <MainTap format={workout.format} position={position} />
      <Row gap="small">
        {position.isPaused ? (
          <PlayerButton
            flex={2}
            icon={Play}
            label="Resume"
            onPress={() => addTimerEvent('resume')}
          />
        ) : (
          <PlayerButton
            flex={2}
            icon={Pause}
            label="Pause"
            onPress={() => addTimerEvent('pause')}
          />
        )}
        <PlayerButton
          flex={1}
          icon={SkipForward}
          label="Skip"
          onPress={() => addTimerEvent('skip')}
        />
        <PlayerButton flex={1} icon={Square} label="End" onPress={requestEnd} />
      </Row>
    </>
  );
  return (
    <Screen footer={controls}>
      <PhaseBand label={formatPhase(position, workout.format)} color={color} />
      <PlayerClock step={position.step} color={color} capSec={workout.formatParams.capSec} />
      <MovementPanel position={position} />
      {endRequestedAtMs !== null && (
        <ConfirmSheet
          title="End this workout?"
          message="You can check your result before you save it."
          confirmLabel="End workout"
          cancelLabel="Keep going"
          onConfirm={() => addTimerEvent('end', endRequestedAtMs)}
          onClose={() => setEndRequestedAtMs(null)}
        />
      )}
    </Screen>
  );
}
