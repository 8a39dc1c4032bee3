import { formatTiming } from '@coached/domain/formatWorkout';
import { FORMAT_LABELS, type WorkoutFormat } from '@coached/domain/trainingOptions';
import type { Block, Workout } from '@coached/domain/workout';
import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { BlockRow } from './BlockRow.tsx';

const FORMAT_HINTS: Record<WorkoutFormat, string> = {
  amrap: 'Repeat the list until time runs out.',
  emom: 'Start the next movement on each signal, then rest for the time that’s left.',
  for_time: 'Work through the list as fast as good form allows.',
  circuit: 'Work until the signal, then move on to the next movement.',
  ladder: 'Do every movement for the reps of a rung, then take the next rung.',
};

function DrillSection({ title, blocks }: { title: string; blocks: Block[] }): ReactElement | null {
  if (blocks.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card>
        {blocks.map((block, blockIndex) => (
          <BlockRow key={blockIndex} block={block} />
        ))}
      </Card>
    </Section>
  );
}

type WorkoutSectionsProps = {
  workout: Workout;
  /** Returns a control for the row of a main block. */
  renderBlockAction?: (blockIndex: number) => ReactNode;
};

export function WorkoutSections({
  workout,
  renderBlockAction,
}: WorkoutSectionsProps): ReactElement {
  return (
    <>
      <DrillSection title="Warm-up" blocks={workout.warmUpBlocks} />
      <Section title={FORMAT_LABELS[workout.format]}>
        <Card>
          <Column gap="tiny">
            <AppText variant="cardTitle" color="accent">
              {formatTiming(workout)}
            </AppText>
            <AppText variant="secondary">{FORMAT_HINTS[workout.format]}</AppText>
          </Column>
          {workout.blocks.map((block, blockIndex) => (
            <BlockRow key={blockIndex} block={block} trailing={renderBlockAction?.(blockIndex)} />
          ))}
        </Card>
      </Section>
      <DrillSection title="Cool-down" blocks={workout.coolDownBlocks} />
    </>
  );
}
