import type { WorkoutSection } from '../movement.ts';
import { isScoredByTime } from '../score.ts';
import { applyRungReps, type Block, type TimedBlock, type WorkoutContent } from '../workout.ts';
import { getWorkoutTiming, listRungReps } from '../workoutTiming.ts';

const COUNTDOWN_SEC = 10;

export type TimerStep = {
  section: WorkoutSection;
  phase: 'countdown' | 'work' | 'rest';
  /** Null when the step lasts until the member taps. */
  durationSec: number | null;
  /** The blocks to perform. Empty unless `phase` is `work`. */
  blocks: Block[];
  /** The 1-based round, interval, rung or drill within the section. */
  roundNumber: number;
  roundCount: number;
  side?: 'left' | 'right';
};

export type Timeline = {
  format: WorkoutContent['format'];
  steps: TimerStep[];
  /** The time limit of a For Time or ladder main section. */
  capSec: number | null;
};

type StepContent = Pick<TimerStep, 'phase' | 'durationSec' | 'blocks' | 'side'>;

function createWorkStep(blocks: Block[], durationSec: number | null): StepContent {
  return { phase: 'work', durationSec, blocks };
}

function listRestSteps(restSec: number): StepContent[] {
  return restSec > 0 ? [{ phase: 'rest', durationSec: restSec, blocks: [] }] : [];
}

function listDrillSteps(block: TimedBlock): StepContent[] {
  const step = createWorkStep([block], block.seconds);
  return block.isPerSide
    ? [
        { ...step, side: 'left' },
        { ...step, side: 'right' },
      ]
    : [step];
}

/** Returns one array of steps per round of the main section. */
function listMainRounds(workout: WorkoutContent): StepContent[][] {
  const { blocks } = workout;
  const { format, formatParams } = getWorkoutTiming(workout);
  switch (format) {
    case 'amrap':
      return [[createWorkStep(blocks, formatParams.capSec)]];
    case 'emom':
      return Array.from({ length: formatParams.rounds }, (_, intervalIndex) => {
        const blockIndex = intervalIndex % blocks.length;
        return [createWorkStep(blocks.slice(blockIndex, blockIndex + 1), formatParams.intervalSec)];
      });
    case 'for_time':
      return Array.from({ length: formatParams.rounds }, () => [
        ...blocks.map((block) => createWorkStep([block], null)),
        ...listRestSteps(formatParams.restSec),
      ]);
    case 'circuit':
      return Array.from({ length: formatParams.rounds }, () =>
        blocks.flatMap((block) => [
          createWorkStep([block], formatParams.workSec),
          ...listRestSteps(formatParams.restSec),
        ]),
      );
    case 'ladder':
      return listRungReps(formatParams).map((rungReps) => [
        createWorkStep(applyRungReps(blocks, rungReps), null),
      ]);
  }
}

/** Flattens `rounds`. No section ends with a rest, and all but the cool-down start with a countdown. */
function listSectionSteps(section: WorkoutSection, rounds: StepContent[][]): TimerStep[] {
  const roundCount = rounds.length;
  const steps = rounds.flatMap((roundSteps, roundIndex) =>
    roundSteps.map((step) => ({ ...step, section, roundNumber: roundIndex + 1, roundCount })),
  );
  if (steps.at(-1)?.phase === 'rest') {
    steps.pop();
  }
  if (steps.length > 0 && section !== 'cool_down') {
    steps.unshift({
      section,
      phase: 'countdown',
      durationSec: COUNTDOWN_SEC,
      blocks: [],
      roundNumber: 1,
      roundCount,
    });
  }
  return steps;
}

export function buildTimeline(workout: WorkoutContent): Timeline {
  return {
    format: workout.format,
    capSec: isScoredByTime(workout.format) ? (workout.formatParams.capSec ?? null) : null,
    steps: [
      ...listSectionSteps('warm_up', workout.warmUpBlocks.map(listDrillSteps)),
      ...listSectionSteps('main', listMainRounds(workout)),
      ...listSectionSteps('cool_down', workout.coolDownBlocks.map(listDrillSteps)),
    ],
  };
}
