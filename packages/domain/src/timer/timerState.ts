import { SECOND_MS } from '../duration.ts';
import type { Timeline, TimerStep } from './timeline.ts';

export type TimerState = {
  /**
   * `ended`: the member pressed End, and can resume. `finished`: the last step is over.
   * `abandoned`: an open-ended session was left running.
   */
  status: 'running' | 'paused' | 'ended' | 'finished' | 'abandoned';
  stepIndex: number;
  stepElapsedMs: number;
  /** The clock of the main section. */
  mainElapsedMs: number;
  /** The time in all sections, without countdowns and pauses. */
  activeElapsedMs: number;
  /** Rounds of an AMRAP, or intervals of an EMOM that were not skipped, or other main rounds. */
  completedRoundCount: number;
  /** The current movement within an AMRAP round. */
  blockIndex: number;
  hasSkippedMovement: boolean;
  hasReachedCap: boolean;
};

export const INITIAL_TIMER_STATE: TimerState = {
  status: 'running',
  stepIndex: 0,
  stepElapsedMs: 0,
  mainElapsedMs: 0,
  activeElapsedMs: 0,
  completedRoundCount: 0,
  blockIndex: 0,
  hasSkippedMovement: false,
  hasReachedCap: false,
};

export function isTimerOver({ status }: TimerState): boolean {
  return status !== 'running' && status !== 'paused';
}

export function isOnMainClock(step: TimerStep): boolean {
  return step.section === 'main' && step.phase !== 'countdown';
}

/** A finished timer stays on its last step. */
export function getCurrentStep(
  { steps }: Timeline,
  { stepIndex }: Pick<TimerState, 'stepIndex'>,
): TimerStep {
  const step = steps[stepIndex];
  if (!step) {
    throw new RangeError(`stepIndex ${stepIndex} is outside a timeline of ${steps.length} steps`);
  }
  return step;
}

function moveToStep(timeline: Timeline, state: TimerState, stepIndex: number): TimerState {
  return stepIndex < timeline.steps.length
    ? { ...state, stepIndex, stepElapsedMs: 0, blockIndex: 0 }
    : { ...state, status: 'finished' };
}

/** Moves to the next step without counting the current one toward the score. */
export function leaveStep(timeline: Timeline, state: TimerState): TimerState {
  return moveToStep(timeline, state, state.stepIndex + 1);
}

export function findNextWorkStep(timeline: Timeline, stepIndex: number): TimerStep | null {
  return timeline.steps.find((step, index) => index > stepIndex && step.phase === 'work') ?? null;
}

/** Moves to the next step, and counts a round when the current step is its last work step. */
export function completeStep(timeline: Timeline, state: TimerState): TimerState {
  const step = getCurrentStep(timeline, state);
  if (step.section !== 'main' || step.phase !== 'work' || timeline.format === 'amrap') {
    return leaveStep(timeline, state);
  }
  const nextStep = findNextWorkStep(timeline, state.stepIndex);
  const isRoundOver = nextStep?.section !== 'main' || nextStep.roundNumber !== step.roundNumber;
  const completedRoundCount = state.completedRoundCount + (isRoundOver ? 1 : 0);
  return leaveStep(timeline, { ...state, completedRoundCount });
}

function getStepRemainingMs(step: TimerStep, state: TimerState): number {
  return step.durationSec === null ? Infinity : step.durationSec * SECOND_MS - state.stepElapsedMs;
}

function getCapRemainingMs(timeline: Timeline, state: TimerState): number {
  return timeline.capSec !== null && isOnMainClock(getCurrentStep(timeline, state))
    ? timeline.capSec * SECOND_MS - state.mainElapsedMs
    : Infinity;
}

/** Returns the time until the current step ends without a tap, or Infinity when it never does. */
export function getTransitionDelayMs(timeline: Timeline, state: TimerState): number {
  return Math.min(
    getStepRemainingMs(getCurrentStep(timeline, state), state),
    getCapRemainingMs(timeline, state),
  );
}

function addElapsedTime(timeline: Timeline, state: TimerState, elapsedMs: number): TimerState {
  const step = getCurrentStep(timeline, state);
  return {
    ...state,
    stepElapsedMs: state.stepElapsedMs + elapsedMs,
    mainElapsedMs: state.mainElapsedMs + (isOnMainClock(step) ? elapsedMs : 0),
    activeElapsedMs: state.activeElapsedMs + (step.phase === 'countdown' ? 0 : elapsedMs),
  };
}

function applyTransition(timeline: Timeline, state: TimerState): TimerState {
  if (getCapRemainingMs(timeline, state) > 0) {
    return completeStep(timeline, state);
  }
  const stepIndexAfterMain = timeline.steps.findLastIndex(isOnMainClock) + 1;
  return moveToStep(timeline, { ...state, hasReachedCap: true }, stepIndexAfterMain);
}

/** Returns the state after `elapsedMs` without any event. Only a running timer changes. */
export function advanceTimer(
  timeline: Timeline,
  initialState: TimerState,
  elapsedMs: number,
): TimerState {
  let state = initialState;
  let remainingMs = elapsedMs;
  while (state.status === 'running') {
    const delayMs = getTransitionDelayMs(timeline, state);
    if (remainingMs < delayMs) {
      return addElapsedTime(timeline, state, remainingMs);
    }
    state = applyTransition(timeline, addElapsedTime(timeline, state, delayMs));
    remainingMs -= delayMs;
  }
  return state;
}
