import { formatBlockLoad, joinDetails } from '@coached/domain/formatWorkout';
import type { Block } from '@coached/domain/workout';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../../ui/AppText.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { getMovementName, useMovementById } from '../../movements/useMovements.ts';
import { useProfile } from '../../profile/profileState.ts';
import { attachUnits } from '../../workouts/attachUnits.ts';
import type { TimerPosition } from '../sessionAtoms.ts';
import { CurrentMovement } from './CurrentMovement.tsx';
import { formatStepQuantity } from './formatStepQuantity.ts';

/** Returns the rest of an AMRAP round or a ladder rung, or else the blocks of the next work step. */
function listFollowingBlocks({ step, nextStep, blockIndex }: TimerPosition): Block[] {
  if (step.phase !== 'work') {
    return nextStep?.blocks.slice(1) ?? [];
  }
  if (step.blocks.length > 1) {
    return [...step.blocks.slice(blockIndex + 1), ...step.blocks.slice(0, blockIndex)];
  }
  return nextStep?.blocks ?? [];
}

export function MovementPanel({ position }: { position: TimerPosition }): ReactElement {
  const { loadUnit } = useProfile();
  const movementById = useMovementById();
  const isUpcoming = position.step.phase !== 'work';
  const shownStep = isUpcoming ? position.nextStep : position.step;
  const block = shownStep?.blocks[position.blockIndex];
  const followingBlocks = listFollowingBlocks(position);
  const followingSide = position.step.side === 'left' ? 'right' : undefined;
  // A timed step of one movement needs neither a main tap nor a list.
  const hasSpareHeight = position.step.durationSec !== null && shownStep?.blocks.length === 1;

  const formatDetails = (following: Block): string =>
    attachUnits(
      joinDetails([
        formatStepQuantity(following, followingSide),
        formatBlockLoad(following, loadUnit),
      ]),
    );

  return (
    <ScrollView
      contentContainerStyle={{
        flexGrow: 1,
        padding: SPACING.gutter,
        paddingTop: SPACING.small,
        gap: SPACING.small,
      }}
    >
      {block && (
        <CurrentMovement
          block={block}
          side={shownStep.side}
          isUpcoming={isUpcoming}
          hasSpareHeight={hasSpareHeight}
        />
      )}
      <Column gap="tiny">
        {followingBlocks.length > 0 && (
          <AppText variant="label" color="muted" maxFontSizeMultiplier={1.2}>
            Then
          </AppText>
        )}
        {followingBlocks.map((following, index) => (
          <Row key={index} accessible>
            <AppText variant="cardTitle" maxFontSizeMultiplier={1.2} style={{ flex: 1 }}>
              {getMovementName(movementById, following.movementId)}
            </AppText>
            <AppText
              variant="label"
              color="muted"
              maxFontSizeMultiplier={1.2}
              style={{ maxWidth: '40%', textAlign: 'right' }}
            >
              {formatDetails(following)}
            </AppText>
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}
