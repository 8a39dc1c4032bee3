import { HOUR_MS } from '../duration.ts';
import type { Timeline } from './timeline.ts';
import {
  advanceTimer,
  completeStep,
  getCurrentStep,
  INITIAL_TIMER_STATE,
  isOnMainClock,
  isTimerOver,
  leaveStep,
  type TimerState,
} from './timerState.ts';

const ABANDON_TIMEOUT_MS = 3 * HOUR_MS;

/** `advance` is the main tap of the format, and `undo` reverts an AMRAP's. */
export type TimerEventType = 'pause' | 'resume' | 'advance' | 'undo' | 'skip' | 'end';

export type TimerEvent = { type: TimerEventType; atMs: number };

/** Everything that is stored about a timer. */
export type TimerHistory = { startedAtMs: number; events: TimerEvent[] };

function isInAmrap(timeline: Timeline, state: TimerState): boolean {
  return timeline.format === 'amrap' && isOnMainClock(getCurrentStep(timeline, state));
}

function applyAdvance(timeline: Timeline, state: TimerState): TimerState {
  if (isInAmrap(timeline, state)) {
    return { ...state, completedRoundCount: state.completedRoundCount + 1, blockIndex: 0 };
  }
  const isOpenEnded = getCurrentStep(timeline, state).durationSec === null;
  return isOpenEnded ? completeStep(timeline, state) : state;
}

function applyUndo(timeline: Timeline, state: TimerState): TimerState {
  return isInAmrap(timeline, state)
    ? { ...state, completedRoundCount: Math.max(0, state.completedRoundCount - 1) }
    : state;
}

function applySkip(timeline: Timeline, state: TimerState): TimerState {
  const step = getCurrentStep(timeline, state);
  if (isInAmrap(timeline, state)) {
    return { ...state, blockIndex: (state.blockIndex + 1) % step.blocks.length };
  }
  if (step.section !== 'main' || step.phase !== 'work') {
    return leaveStep(timeline, state);
  }
  const skippedState = { ...state, hasSkippedMovement: true };
  return timeline.format === 'emom'
    ? leaveStep(timeline, skippedState)
    : completeStep(timeline, skippedState);
}

function applyEvent(timeline: Timeline, state: TimerState, type: TimerEventType): TimerState {
  const isResumable = state.status === 'paused' || state.status === 'ended';
  if (type === 'resume') {
    return isResumable ? { ...state, status: 'running' } : state;
  }
  if (isTimerOver(state)) {
    return state;
  }
  switch (type) {
    case 'pause':
      return { ...state, status: 'paused' };
    case 'end':
      return { ...state, status: 'ended' };
    case 'advance':
      return applyAdvance(timeline, state);
    case 'undo':
      return applyUndo(timeline, state);
    case 'skip':
      return applySkip(timeline, state);
  }
}

/** Replays `history` up to `nowMs`. The result never depends on how often it is calculated. */
export function calculateTimerState(
  timeline: Timeline,
  history: TimerHistory,
  nowMs: number,
): TimerState {
  let state = INITIAL_TIMER_STATE;
  let lastEventAtMs = history.startedAtMs;
  for (const event of history.events) {
    // A device clock that was set back gives a negative interval.
    state = advanceTimer(timeline, state, Math.max(0, event.atMs - lastEventAtMs));
    state = applyEvent(timeline, state, event.type);
    lastEventAtMs = event.atMs;
  }
  const idleMs = Math.max(0, nowMs - lastEventAtMs);
  state = advanceTimer(timeline, state, idleMs);

  const isOpenEnded =
    getCurrentStep(timeline, state).durationSec === null && timeline.capSec === null;
  const isAbandoned = state.status === 'running' && isOpenEnded && idleMs > ABANDON_TIMEOUT_MS;
  return isAbandoned ? { ...state, status: 'abandoned' } : state;
}
