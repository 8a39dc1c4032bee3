import type { StudioChallenge } from '@coached/api/endpoints/studioChallenges';
import { getChallengeEndDate } from '@coached/domain/challenge';
import { getInstantMs } from '@coached/domain/zonedTime';

/** Percentages of the chart's width and height, from its top left corner. */
export type Point = { x: number; y: number };

type ProgressChartData = {
  /** Runs from the start of the challenge to `currentPoint`. */
  totalPoints: Point[];
  currentPoint: Point;
  goalPoint: Point;
  /** The total that an even pace toward the goal would have reached by now. */
  paceTotal: number;
};

export const ORIGIN: Point = { x: 0, y: 100 };

export function calculateProgressChart(
  challenge: StudioChallenge,
  { nowMs, timezone }: { nowMs: number; timezone: string },
): ProgressChartData {
  const { startDate, goalTarget, progressTotal, snapshots } = challenge;
  const startMs = getInstantMs({ date: startDate, time: '00:00' }, timezone);
  const endMs = getInstantMs({ date: getChallengeEndDate(challenge), time: '00:00' }, timezone);
  const maxTotal = Math.max(
    goalTarget,
    progressTotal,
    ...snapshots.map((snapshot) => snapshot.progressTotal),
  );

  // Members in other time zones can contribute before `startMs` and after `endMs`.
  const toPoint = (instantMs: number, total: number): Point => ({
    x: 100 * Math.min(Math.max((instantMs - startMs) / (endMs - startMs), 0), 1),
    y: 100 - (100 * total) / maxTotal,
  });
  const snapshotPoints = snapshots.map((snapshot) =>
    toPoint(Date.parse(snapshot.takenAt), snapshot.progressTotal),
  );
  const currentPoint = toPoint(nowMs, progressTotal);

  return {
    totalPoints: [ORIGIN, ...snapshotPoints, currentPoint],
    currentPoint,
    goalPoint: toPoint(endMs, goalTarget),
    paceTotal: Math.floor((goalTarget * currentPoint.x) / 100),
  };
}
