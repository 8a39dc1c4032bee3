import { listWorkoutsEndpoint } from '@coached/api/endpoints/workouts';
import type { Workout } from '@coached/domain/workout';
import { useAtomValue } from 'jotai';
import uniqBy from 'lodash/uniqBy';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { useSearchText } from '../../forms/useSearchText.ts';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { useBackGuard } from '../../navigation/useBackGuard.ts';
import { usePagedApiQuery } from '../../sync/apiQueries.ts';
import { PagedList } from '../../sync/PagedList.tsx';
import { Badge } from '../../ui/Badge.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { toOptions } from '../../ui/option.ts';
import { ListContent } from '../../ui/scrolling.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { useChallengeSteps } from '../challenges/useChallengeStep.ts';
import { useCommunity, usePicks } from '../coaches/communityState.ts';
import { generatedWorkoutsAtom } from '../generate/generatedWorkoutWrites.ts';
import { WorkoutCard } from '../workouts/WorkoutCard.tsx';
import { scheduleAtom } from './scheduleAtom.ts';

const SOURCE_OPTIONS = toOptions({ suggestions: 'For you', library: 'Library' });

type Suggestion = { workout: Workout; reason: string };

function useSuggestions(): Suggestion[] {
  const picks = usePicks(useCommunity().community?.coach?.id).data?.items ?? [];
  const generatedWorkouts = useAtomValue(generatedWorkoutsAtom);
  const entries = useAtomValue(scheduleAtom);
  const challengeSteps = useChallengeSteps();
  const suggestions = [
    ...challengeSteps,
    ...picks.map(({ workout }) => ({ workout, reason: 'Coach’s pick' })),
    ...generatedWorkouts.map((workout) => ({ workout, reason: 'Generated' })),
    ...entries.map(({ workout }) => ({ workout, reason: 'From your calendar' })).reverse(),
  ];
  return uniqBy(suggestions, ({ workout }) => workout.id);
}

function LibraryList({ onChoose }: { onChoose: (workout: Workout) => void }): ReactElement {
  const { field, search } = useSearchText();
  const query = usePagedApiQuery(
    listWorkoutsEndpoint,
    { query: { search } },
    { isTransient: search !== '' },
  );
  return (
    <PagedList
      query={query}
      ListHeaderComponent={<SearchField label="Search the library" {...field} />}
      renderItem={({ item }) => <WorkoutCard workout={item} onPress={() => onChoose(item)} />}
      emptyState={
        <EmptyState icon={SearchX} title="No workouts match" message="Try another word." />
      }
    />
  );
}

type WorkoutChooserProps = { onChoose: (workout: Workout) => void; onCancel: () => void };

/** Replaces the entry form on its screen. Back navigation calls `onCancel`. */
export function WorkoutChooser({ onChoose, onCancel }: WorkoutChooserProps): ReactElement {
  const suggestions = useSuggestions();
  const [source, setSource] = useState(suggestions.length > 0 ? 'suggestions' : 'library');
  useBackGuard(true, onCancel);

  return (
    <StackScreen title="Choose a workout">
      {suggestions.length > 0 && (
        <Column style={{ paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.small }}>
          <SegmentedControl options={SOURCE_OPTIONS} value={source} onChange={setSource} />
        </Column>
      )}
      {source === 'library' ? (
        <LibraryList onChoose={onChoose} />
      ) : (
        <ListContent
          data={suggestions}
          keyExtractor={({ workout }) => workout.id}
          renderItem={({ item: { workout, reason } }) => (
            <WorkoutCard
              workout={workout}
              badge={<Badge label={reason} />}
              onPress={() => onChoose(workout)}
            />
          )}
        />
      )}
    </StackScreen>
  );
}
