import { SECOND_MS } from '../duration.ts';
import type { Timeline } from './timeline.ts';
import {
  advanceTimer,
  getCurrentStep,
  getTransitionDelayMs,
  type TimerState,
} from './timerState.ts';

/** `countdown` and `start` precede the clock. The others mark the end of a step. */
export type SignalTone = 'countdown' | 'start' | 'work' | 'rest' | 'finish';

export type TimerSignal = { tone: SignalTone; delayMs: number };

const COUNTDOWN_SIGNAL_SECONDS = [3, 2, 1];

function getTransitionTone(
  timeline: Timeline,
  state: TimerState,
  nextState: TimerState,
): SignalTone {
  const step = getCurrentStep(timeline, state);
  const nextStep = getCurrentStep(timeline, nextState);
  if (step.phase === 'countdown') {
    return 'start';
  }
  if (nextState.status === 'finished' || (step.section === 'main' && nextStep.section !== 'main')) {
    return 'finish';
  }
  return nextStep.phase === 'work' ? 'work' : 'rest';
}

function listCountdownSignals(startDelayMs: number): TimerSignal[] {
  return COUNTDOWN_SIGNAL_SECONDS.map((remainingSec) => startDelayMs - remainingSec * SECOND_MS)
    .filter((delayMs) => delayMs > 0)
    .map((delayMs) => ({ tone: 'countdown', delayMs }));
}

/** Returns every signal that follows `currentState` if the member does nothing, in order. */
export function listUpcomingSignals(timeline: Timeline, currentState: TimerState): TimerSignal[] {
  const signals: TimerSignal[] = [];
  let state = currentState;
  let delayMs = 0;
  while (state.status === 'running') {
    const transitionDelayMs = getTransitionDelayMs(timeline, state);
    if (transitionDelayMs === Infinity) {
      break;
    }
    delayMs += transitionDelayMs;
    const nextState = advanceTimer(timeline, state, transitionDelayMs);
    const tone = getTransitionTone(timeline, state, nextState);
    if (tone === 'start') {
      signals.push(...listCountdownSignals(delayMs));
    }
    signals.push({ tone, delayMs });
    state = nextState;
  }
  return signals;
}
