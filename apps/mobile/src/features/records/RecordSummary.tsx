import type { PersonalRecord } from '@coached/domain/progress/calculateRecords';
import { formatImprovement, formatRecord } from '@coached/domain/progress/formatRecord';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../ui/AppText.tsx';
import { Row } from '../../ui/layout.tsx';
import { SPACING } from '../../ui/tokens.ts';
import { getMovementName, useMovementById } from '../movements/useMovements.ts';
import { useProfile } from '../profile/profileState.ts';

/** The name and value of `record`, above `caption` and the improvement. */
export function RecordSummary({
  record,
  caption,
}: {
  record: PersonalRecord;
  caption: string;
}): ReactElement {
  const { movementId, log } = record;
  const { loadUnit } = useProfile();
  const movementById = useMovementById();
  return (
    <>
      <Row gap="none" isWrapping style={styles.line}>
        <AppText variant="strong" numberOfLines={3} style={styles.name}>
          {movementId === null ? log.title : getMovementName(movementById, movementId)}
        </AppText>
        <AppText variant="cardTitle" color="record" maxFontSizeMultiplier={1.4}>
          {formatRecord(record, loadUnit)}
        </AppText>
      </Row>
      <Row gap="none" isWrapping style={styles.line}>
        <AppText variant="secondary">{caption}</AppText>
        <AppText variant="secondary" color={record.previousResult ? 'success' : 'muted'}>
          {formatImprovement(record, loadUnit)}
        </AppText>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the value wraps to its own line, before a word of the name would break.
  name: { flex: 1, minWidth: '45%' },
  line: { justifyContent: 'space-between', columnGap: SPACING.medium },
});
