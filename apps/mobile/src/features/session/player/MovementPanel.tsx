import { formatBlockLoad, formatBlockQuantity, joinDetails } from '@coached/domain/formatWorkout';
import type { Block } from '@coached/domain/workout';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { AppText } from '../../../ui/AppText.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SPACING } from '../../../ui/tokens.ts';
import { getMovementName, useMovementById } from '../../movements/useMovements.ts';
import { useProfile } from '../../profile/profileState.ts';
import type { TimerPosition } from '../sessionAtoms.ts';
import { CurrentMovement } from './CurrentMovement.tsx';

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

  return (
    <ScrollView
      contentContainerStyle={{
        padding: SPACING.gutter,
        paddingTop: SPACING.small,
        gap: SPACING.small,
      }}
    >
      {block && <CurrentMovement block={block} side={shownStep.side} isUpcoming={isUpcoming} />}
      <Column gap="tiny">
        {followingBlocks.length > 0 && (
          <AppText variant="label" color="muted">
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
              {joinDetails([formatBlockQuantity(following), formatBlockLoad(following, loadUnit)])}
            </AppText>
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}
