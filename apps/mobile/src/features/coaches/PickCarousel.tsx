import { isPickCompleted } from '@coached/domain/isPickCompleted';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { Carousel } from '../../navigation/Carousel.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { AppText } from '../../ui/AppText.tsx';
import { logsAtom } from '../logs/logsAtom.ts';
import { WorkoutTile } from '../workouts/WorkoutTile.tsx';
import { usePicks } from './communityState.ts';

export function PickCarousel({ coachId }: { coachId: string }): ReactElement {
  const query = usePicks(coachId);
  const logs = useAtomValue(logsAtom);
  if (!query.data) {
    return <QueryPlaceholder query={query} />;
  }
  if (query.data.items.length === 0) {
    return <AppText variant="secondary">No picks yet. New ones appear here.</AppText>;
  }
  return (
    <Carousel>
      {query.data.items.map((pick) => (
        <WorkoutTile
          key={pick.workout.id}
          workout={pick.workout}
          isCompleted={isPickCompleted(pick, logs)}
        />
      ))}
    </Carousel>
  );
}
