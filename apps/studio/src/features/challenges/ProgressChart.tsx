import type { StudioChallenge } from '@coached/api/endpoints/studioChallenges';
import { formatGoalAmount } from '@coached/domain/formatChallenge';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { getBrowserTime } from '../../ui/browserTime.ts';
import { calculateProgressChart, ORIGIN, type Point } from './calculateProgressChart.ts';
import classes from './ProgressChart.module.css';

function formatPoints(points: Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

function formatPace(
  { progressTotal, goalTarget, goalUnit }: StudioChallenge,
  paceTotal: number,
): string {
  if (progressTotal >= goalTarget) {
    return 'Goal reached';
  }
  if (progressTotal === paceTotal) {
    return 'On pace';
  }
  const difference = formatGoalAmount(Math.abs(progressTotal - paceTotal), goalUnit);
  if (paceTotal === goalTarget) {
    return `${difference} short of the goal`;
  }
  return `${difference} ${progressTotal > paceTotal ? 'ahead of' : 'behind'} pace`;
}

export function ProgressChart({ challenge }: { challenge: StudioChallenge }): ReactElement {
  const { totalPoints, currentPoint, goalPoint, paceTotal } = calculateProgressChart(
    challenge,
    getBrowserTime(),
  );
  const areaPoints = [...totalPoints, { x: currentPoint.x, y: ORIGIN.y }];

  return (
    <Stack component="figure" gap="xs" m={0}>
      <Group component="figcaption" justify="space-between" gap={4}>
        <Text fw={600}>{formatPace(challenge, paceTotal)}</Text>
        <Text size="sm" c="dimmed">
          Dashed: an even pace to the goal
        </Text>
      </Group>
      <div className={classes.chart} aria-hidden>
        {Array.from({ length: challenge.weeks }, (_, weekIndex) => (
          <div key={weekIndex} className={classes.week}>
            W{weekIndex + 1}
          </div>
        ))}
        <svg className={classes.plot} viewBox="0 0 100 100" preserveAspectRatio="none">
          <polygon className={classes.area} points={formatPoints(areaPoints)} />
          <polyline className={classes.pace} points={formatPoints([ORIGIN, goalPoint])} />
          <polyline className={classes.total} points={formatPoints(totalPoints)} />
          <polyline
            className={classes.current}
            points={formatPoints([currentPoint, currentPoint])}
          />
        </svg>
      </div>
    </Stack>
  );
}
