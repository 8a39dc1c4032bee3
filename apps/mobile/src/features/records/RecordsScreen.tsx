import { getResultKey, type Result } from '@coached/domain/progress/results';
import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StackScreen } from '../../navigation/StackScreen.tsx';
import { usePullToRefresh } from '../../sync/usePullToRefresh.ts';
import { Card } from '../../ui/Card.tsx';
import { toOptions } from '../../ui/option.ts';
import { ListContent } from '../../ui/scrolling.tsx';
import { SegmentedControl } from '../../ui/SegmentedControl.tsx';
import { NoRecords } from './NoRecords.tsx';
import { currentRecordsAtom } from './recordAtoms.ts';
import { RecordRow } from './RecordRow.tsx';

type MetricFilter = Result['metric'] | 'all';

const FILTER_OPTIONS = toOptions<MetricFilter>({
  all: 'All',
  max_load: 'Loads',
  best_time: 'Times',
  max_rounds: 'Rounds',
});

export function RecordsScreen(): ReactElement {
  const records = useAtomValue(currentRecordsAtom);
  const refresh = usePullToRefresh();
  const [filter, setFilter] = useState<MetricFilter>('all');
  return (
    <StackScreen title="Personal records">
      <ListContent
        data={records.filter(({ metric }) => filter === 'all' || metric === filter)}
        keyExtractor={getResultKey}
        refresh={refresh}
        ListHeaderComponent={
          <SegmentedControl options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        }
        ListEmptyComponent={NoRecords}
        renderItem={({ item: record }) => (
          <Card>
            <RecordRow record={record} />
          </Card>
        )}
      />
    </StackScreen>
  );
}
