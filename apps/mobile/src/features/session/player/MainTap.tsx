import type { WorkoutFormat } from '@coached/domain/trainingOptions';
import { useSetAtom } from 'jotai';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Row } from '../../../ui/layout.tsx';
import { addTimerEventAtom, type TimerPosition } from '../sessionAtoms.ts';
import { PlayerButton } from './PlayerButton.tsx';

function findMainTapLabel(format: WorkoutFormat, { step, nextStep }: TimerPosition): string | null {
  if (step.section !== 'main' || step.phase !== 'work') {
    return null;
  }
  switch (format) {
    case 'amrap':
      return '+1 ROUND';
    case 'for_time':
      return nextStep?.section === 'main' ? 'NEXT MOVEMENT' : 'FINISH';
    case 'ladder':
      return 'RUNG DONE';
    case 'emom':
    case 'circuit':
      return null;
  }
}

export function MainTap({
  format,
  position,
}: {
  format: WorkoutFormat;
  position: TimerPosition;
}): ReactElement | null {
  const addTimerEvent = useSetAtom(addTimerEventAtom);
  const label = findMainTapLabel(format, position);
  if (label === null) {
    return null;
  }
  return (
    <Row gap="small" style={{ alignItems: 'stretch' }}>
      <PlayerButton
        flex={3}
        label={label}
        isDisabled={position.isPaused}
        onPress={() => addTimerEvent('advance')}
      />
      {format === 'amrap' && (
        <PlayerButton
          flex={1}
          icon={Undo2}
          label="Undo"
          isDisabled={position.completedRoundCount === 0}
          onPress={() => addTimerEvent('undo')}
        />
      )}
    </Row>
  );
}
