import { listWorkoutsEndpoint } from '@coached/api/endpoints/workouts';
import { NetworkError } from '@coached/api/errors';
import { HOUR_MS } from '@coached/domain/duration';
import { useAtomValue, useSetAtom } from 'jotai';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useSearchText } from '../../forms/useSearchText.ts';
import { Carousel } from '../../navigation/Carousel.tsx';
import { usePagedApiQuery } from '../../sync/apiQueries.ts';
import { PagedList } from '../../sync/PagedList.tsx';
import { QueryPlaceholder } from '../../sync/QueryPlaceholder.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { WorkoutCard } from '../workouts/WorkoutCard.tsx';
import { CachedWorkoutList } from './CachedWorkoutList.tsx';
import { FilterChip } from './FilterChip.tsx';
import { FILTERS, libraryFiltersAtom, selectedOptionsAtom } from './libraryFilters.ts';

export function LibraryScreen(): ReactElement {
  const setSelectedOptions = useSetAtom(selectedOptionsAtom);
  const { field, search } = useSearchText();
  const filters = { ...useAtomValue(libraryFiltersAtom), search };
  const query = usePagedApiQuery(
    listWorkoutsEndpoint,
    { query: filters },
    { isTransient: search !== '', staleTime: HOUR_MS },
  );

  const clearFilters = (): void => {
    setSelectedOptions({});
    field.onChangeText('');
  };
  const emptyState = (
    <EmptyState
      icon={SearchX}
      title="No workouts match"
      message="Try another word, or fewer filters."
      action={{ label: 'Clear search and filters', onPress: clearFilters }}
    />
  );
  return (
    <Screen title="Library" isTab>
      <Column
        gap="small"
        style={{ paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.small }}
      >
        <SearchField label="Search workouts" {...field} />
        <Carousel>
          {FILTERS.map((filter) => (
            <FilterChip key={filter.label} filter={filter} />
          ))}
        </Carousel>
      </Column>
      {!query.data && query.error instanceof NetworkError ? (
        <CachedWorkoutList
          filters={filters}
          emptyState={emptyState}
          errorState={<QueryPlaceholder query={query} />}
        />
      ) : (
        <PagedList
          query={query}
          renderItem={({ item }) => <WorkoutCard workout={item} />}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
