import { formatTiming, joinDetails } from '@coached/domain/formatWorkout';
import { formatCount } from '@coached/domain/text';
import type { WorkoutFormat } from '@coached/domain/trainingOptions';
import type { Block, Workout } from '@coached/domain/workout';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Section } from '../../ui/Section.tsx';
import { attachUnits } from './attachUnits.ts';
import { BlockRow } from './BlockRow.tsx';

const FORMAT_HINTS: Record<WorkoutFormat, string> = {
  amrap: 'Repeat the list until time runs out.',
  emom: 'Start the next movement on each signal, then rest for the time that’s left.',
  for_time: 'Work through the list as fast as good form allows.',
  circuit: 'Work until the signal, then move on to the next movement.',
  ladder: 'Do every movement for the reps of a rung, then take the next rung.',
};

/** Starts collapsed, so that the main part is visible without scrolling. */
function DrillSection({ title, blocks }: { title: string; blocks: Block[] }): ReactElement | null {
  const [isCollapsed, setIsCollapsed] = useState(true);
  if (blocks.length === 0) {
    return null;
  }
  if (isCollapsed) {
    return (
      <Button
        icon={ChevronDown}
        label={joinDetails([title, formatCount(blocks.length, 'movement')])}
        onPress={() => setIsCollapsed(false)}
        style={{ justifyContent: 'flex-start' }}
      />
    );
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
  renderBlockAction?: (block: Block, blockIndex: number) => ReactNode;
};

export function WorkoutSections({
  workout,
  renderBlockAction,
}: WorkoutSectionsProps): ReactElement {
  return (
    <>
      <DrillSection title="Warm-up" blocks={workout.warmUpBlocks} />

      <Card>
        <Column gap="tiny">
          <AppText variant="cardTitle" role="heading" color="accent">
            {attachUnits(formatTiming(workout))}
          </AppText>
          <AppText variant="secondary">{FORMAT_HINTS[workout.format]}</AppText>
        </Column>
        {workout.blocks.map((block, blockIndex) => (
          <BlockRow
            key={blockIndex}
            block={block}
            trailing={renderBlockAction?.(block, blockIndex)}
          />
        ))}
      </Card>
      <DrillSection title="Cool-down" blocks={workout.coolDownBlocks} />
    </>
  );
}
