import { formatScore, isScoredByTime } from '@coached/domain/score';
import { formatMeasurement } from '@coached/domain/units';
import type { WorkoutLog } from '@coached/domain/workoutLog';
import type { ReactElement } from 'react';
import { AppText } from '../../ui/AppText.tsx';
import { Card } from '../../ui/Card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Metric } from '../../ui/Metric.tsx';
import { formatLogDuration } from '../logs/formatLog.ts';
import { getMovementName, useMovementById } from '../movements/useMovements.ts';
import { useProfile } from '../profile/profileState.ts';

function FigureRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Row accessible aria-label={`${label}: ${value}`}>
      <AppText color="muted" style={{ flex: 1 }}>
        {label}
      </AppText>
      <AppText variant="strong">{value}</AppText>
    </Row>
  );
}

/** The score, duration, distance, loads and effort of `log`, in the member's units. */
export function LogFigures({ log }: { log: WorkoutLog }): ReactElement {
  const { distanceKm, loads, rpe } = log;
  const { loadUnit, distanceUnit } = useProfile();
  const movementById = useMovementById(loads);
  const score = formatScore(log);
  return (
    <Card>
      {score !== null && (
        <Metric
          label={isScoredByTime(log.workoutFormat) ? 'Finish time' : 'Score'}
          value={score}
          color="accent"
        />
      )}
      {distanceKm !== null && (
        <Metric
          label="Distance"
          value={formatMeasurement(distanceKm, distanceUnit)}
          color="accent"
        />
      )}
      <FigureRow label="Duration" value={formatLogDuration(log.durationSec)} />
      {loads.map(({ movementId, loadKg }, loadIndex) => (
        <FigureRow
          key={loadIndex}
          label={getMovementName(movementById, movementId)}
          value={formatMeasurement(loadKg, loadUnit)}
        />
      ))}
      {rpe !== null && <FigureRow label="Effort (RPE)" value={`${rpe} of 10`} />}
    </Card>
  );
}
