import { useAtomValue, useSetAtom } from 'jotai';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useAccount } from '../../account/account.ts';
import { noticeAtom } from '../../navigation/noticeAtom.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { getMovementName, useMovementById } from '../movements/useMovements.ts';
import { useRequireEntitlement } from '../subscription/useRequireEntitlement.ts';
import { WorkoutDetail } from '../workouts/WorkoutDetail.tsx';
import { draftAtom } from './draftAtom.ts';
import { saveGeneratedWorkout } from './generatedWorkoutWrites.ts';
import { getFailureText } from './getFailureText.ts';
import { useGenerator } from './useGenerator.ts';

export function GeneratedWorkoutScreen(): ReactElement {
  const account = useAccount();
  const draft = useAtomValue(draftAtom);
  const setNotice = useSetAtom(noticeAtom);
  const movementById = useMovementById();
  const { generateDraft, swapDraftMovement } = useGenerator();
  const requireEntitlement = useRequireEntitlement();
  if (!draft) {
    throw new Error('the generatedWorkout route was opened without a draft');
  }

  const regenerateDraft = (): void => {
    const failure = generateDraft(draft.request, draft);
    if (failure) {
      setNotice({ message: getFailureText(failure) });
    }
  };
  const swapBlock = (blockIndex: number): void => {
    if (!swapDraftMovement(draft, blockIndex)) {
      setNotice({ message: 'No other movement fits here. Try Regenerate.' });
    }
  };
  return (
    <WorkoutDetail
      workout={draft.workout}
      draftControls={{
        notice: draft.isWidenedToBodyweight && (
          <Banner message="Few movements fit this focus with your equipment, so we added bodyweight ones." />
        ),
        footerButton: (
          <Button
            icon={RefreshCw}
            label="Regenerate"
            onPress={() => requireEntitlement(regenerateDraft, 'generate sessions')}
          />
        ),
        renderBlockAction: ({ movementId }, blockIndex) => (
          <Button
            variant="text"
            label="Swap"
            accessibilityLabel={`Swap ${getMovementName(movementById, movementId)}`}
            onPress={() => requireEntitlement(() => swapBlock(blockIndex), 'generate sessions')}
          />
        ),
        onBeforeUse: () => saveGeneratedWorkout(account, draft.workout),
      }}
    />
  );
}
