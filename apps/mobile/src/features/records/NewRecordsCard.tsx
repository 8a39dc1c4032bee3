import { METRIC_LABELS } from '@coached/domain/progress/formatRecord';
import { getResultKey } from '@coached/domain/progress/results';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import { useAtomValue } from 'jotai';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { recordsByClientIdAtom } from './recordAtoms.ts';
import { RecordSummary } from './RecordSummary.tsx';

/** The records that `log` set. Renders nothing when it set none. */
export function NewRecordsCard({ log }: { log: WorkoutLog }): ReactElement | null {
  const records = useAtomValue(recordsByClientIdAtom)[log.clientId];
  if (!records) {
    return null;
  }
  return (
    <Card>
      <Row gap="small">
        <Icon icon={Trophy} color="record" />
        <AppText variant="heading" role="heading" color="record">
          {records.length === 1 ? 'New personal record' : `${records.length} new personal records`}
        </AppText>
      </Row>
      {records.map((record) => (
        <View key={getResultKey(record)} accessible>
          <RecordSummary record={record} caption={METRIC_LABELS[record.metric]} />
        </View>
      ))}
    </Card>
  );
}
