import type { TrainingDay, TrainingWeek } from '@coached/domain/progress/listTrainingWeeks';
import type { ColorName } from '../../ui/tokens.ts';

export type Size = { width: number; height: number };

/** A rounded rectangle. Every chart is a list of them. */
export type Shape = Size & { x: number; y: number; color: ColorName; isOutlined?: boolean };

const BAR_WIDTH_RATIO = 0.7;
const MIN_BAR_HEIGHT = 4;
const CELL_GAP = 4;
const TRACK_INSET = 4;
const TICK_WIDTH = 2;

export const GRID_LEVELS: readonly { minMinuteCount: number; label: string; color: ColorName }[] = [
  { minMinuteCount: 1, label: '1–14', color: 'gridLevel1' },
  { minMinuteCount: 15, label: '15–29', color: 'gridLevel2' },
  { minMinuteCount: 30, label: '30–44', color: 'gridLevel3' },
  { minMinuteCount: 45, label: '45+ min', color: 'gridLevel4' },
];

/** The largest of `minuteCounts` fills `chartHeight`. */
export function calculateBarHeight(
  minuteCount: number,
  minuteCounts: readonly number[],
  chartHeight: number,
): number {
  return Math.max(MIN_BAR_HEIGHT, (minuteCount / Math.max(1, ...minuteCounts)) * chartHeight);
}

/** Centers one bar per value in equal columns. */
export function layOutTrendBars(minuteCounts: readonly number[], size: Size): Shape[] {
  const columnWidth = size.width / minuteCounts.length;
  const width = columnWidth * BAR_WIDTH_RATIO;
  return minuteCounts.map((minuteCount, columnIndex) => {
    const height = calculateBarHeight(minuteCount, minuteCounts, size.height);
    return {
      x: columnIndex * columnWidth + (columnWidth - width) / 2,
      y: size.height - height,
      width,
      height,
      color: minuteCount > 0 ? 'accent' : 'raised',
    };
  });
}

function getCellColor({ minuteCount }: TrainingDay): ColorName {
  return (
    GRID_LEVELS.findLast(({ minMinuteCount }) => minuteCount >= minMinuteCount)?.color ?? 'raised'
  );
}

/** Returns one column per week, with Monday at the top. */
export function layOutGridCells(weeks: readonly TrainingWeek[], size: Size): Shape[] {
  const columnWidth = size.width / weeks.length;
  const rowHeight = size.height / 7;
  return weeks.flatMap(({ days }, columnIndex) =>
    days.map((day, rowIndex) => ({
      x: columnIndex * columnWidth + CELL_GAP / 2,
      y: rowIndex * rowHeight + CELL_GAP / 2,
      width: columnWidth - CELL_GAP,
      height: rowHeight - CELL_GAP,
      color: getCellColor(day),
      isOutlined: day.isFuture,
    })),
  );
}

type BalanceBar = { share: number; allShares: readonly number[]; color: ColorName };

/**
 * Returns the track, the bar and the tick at the even split. The tick is in the middle, unless one
 * of `allShares` needs a longer scale.
 */
export function layOutBalanceBar({ share, allShares, color }: BalanceBar, size: Size): Shape[] {
  const evenShare = 1 / allShares.length;
  const widthPerShare = size.width / Math.max(2 * evenShare, ...allShares);
  const track: Shape = {
    x: 0,
    y: TRACK_INSET,
    width: size.width,
    height: size.height - 2 * TRACK_INSET,
    color: 'raised',
  };
  const tick: Shape = {
    x: evenShare * widthPerShare - TICK_WIDTH / 2,
    y: 0,
    width: TICK_WIDTH,
    height: size.height,
    color: 'text',
  };
  return [track, { ...track, width: share * widthPerShare, color }, tick];
}
