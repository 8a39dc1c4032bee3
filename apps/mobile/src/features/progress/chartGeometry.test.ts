import { listTrainingWeeks } from '@coached/domain/progress/listTrainingWeeks';
import { buildWorkoutLog } from '@coached/domain/test/fixtures';
import { layOutBalanceBar, layOutGridCells, layOutTrendBars } from './chartGeometry.ts';

describe('trend', () => {
  const size = { width: 200, height: 100 };

  test('scales the bars to the largest value, on a common baseline', () => {
    expect(layOutTrendBars([30, 120], size)).toMatchObject([
      { x: 15, width: 70, y: 75, height: 25 },
      { x: 115, width: 70, y: 0, height: 100 },
    ]);
  });

  test('draws a neutral minimum bar for each week when all are empty', () => {
    expect(layOutTrendBars([0, 0], size)).toMatchObject(
      Array(2).fill({ height: 4, color: 'raised' }),
    );
  });
});

describe('grid', () => {
  function layOutGrid(logFields) {
    const weeks = listTrainingWeeks([buildWorkoutLog(logFields)], '2027-01-13');
    return layOutGridCells(weeks, { width: 240, height: 140 });
  }

  function listShadedCells(logFields) {
    return layOutGrid(logFields).filter(({ color }) => color !== 'raised');
  }

  test('has 84 cells', () => {
    expect(layOutGrid({})).toHaveLength(84);
  });

  test('puts Tuesday of last week in the second row of the eleventh column', () => {
    expect(listShadedCells({ localDate: '2027-01-05' })).toMatchObject([
      { x: 202, y: 22, width: 16, height: 16 },
    ]);
  });

  test.each([
    [1, 'gridLevel1'],
    [14, 'gridLevel1'],
    [15, 'gridLevel2'],
    [30, 'gridLevel3'],
    [44, 'gridLevel3'],
    [45, 'gridLevel4'],
  ])('shades %i minutes as %s', (minuteCount, color) => {
    expect(listShadedCells({ durationSec: minuteCount * 60 })).toMatchObject([{ color }]);
  });
});

describe('balance', () => {
  const size = { width: 200, height: 20 };

  test('ends the bar of an even share at the tick', () => {
    const [, bar, tick] = layOutBalanceBar(
      { share: 0.25, allShares: [0.25, 0.25, 0.25, 0.25], color: 'success' },
      size,
    );

    expect([bar.width, tick.x + tick.width / 2]).toEqual([100, 100]);
  });

  test('keeps a share of 100% inside the track', () => {
    const [track, bar] = layOutBalanceBar(
      { share: 1, allShares: [1, 0, 0, 0], color: 'accent' },
      size,
    );

    expect(bar.width).toBe(track.width);
  });
});
