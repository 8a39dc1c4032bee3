import { calculateClockReading } from '@coached/domain/timer/calculateClockReading';
import {
  calculateTimerState,
  type TimerEvent,
  type TimerHistory,
} from '@coached/domain/timer/calculateTimerState';
import { buildTimeline, type TimerStep } from '@coached/domain/timer/timeline';
import {
  findNextWorkStep,
  getCurrentStep,
  isTimerOver,
  type TimerState,
} from '@coached/domain/timer/timerState';
import type { Workout } from '@coached/domain/workout';
import { atom } from 'jotai';
import { atomWithRefresh, selectAtom } from 'jotai/utils';
import isEqual from 'lodash/isEqual';
import { accountAtom } from '../../account/account.ts';
import { createStoredAtom } from '../../sync/createStoredAtom.ts';

export type ActiveSession = TimerHistory & {
  /** Becomes the `clientId` of the log. */
  clientId: string;
  /** A copy, so that neither the cache nor the coach's edits can change a running session. */
  workout: Workout;
  /** True when `workout` is the result of `adaptWorkout`. */
  isAdapted: boolean;
  timezone: string;
  /** False after "Log without timer". */
  isTimed: boolean;
};

/** The session from Start until Save or Discard. */
export const activeSessionAtom = createStoredAtom<ActiveSession | null>('activeSession', null);

export const isSoundOnAtom = createStoredAtom('isTimerSoundOn', true);

const timelineAtom = atom((get) => {
  const session = get(activeSessionAtom);
  return session?.isTimed ? buildTimeline(session.workout) : null;
});

/** The timer at the time of the last event or refresh. Null without a timed session. */
export const timerAtom = atomWithRefresh((get) => {
  const session = get(activeSessionAtom);
  const timeline = get(timelineAtom);
  const nowMs = get(accountAtom).platform.clock.getNowMs();
  return session && timeline && { timeline, state: calculateTimerState(timeline, session, nowMs) };
});

export type TimerPosition = Pick<TimerState, 'stepIndex' | 'blockIndex' | 'completedRoundCount'> & {
  isPaused: boolean;
  step: TimerStep;
  nextStep: TimerStep | null;
};

/** The part of the timer that a tick does not change. Null unless the timer is running or paused. */
export const timerPositionAtom = selectAtom(
  timerAtom,
  (timer): TimerPosition | null => {
    if (!timer || isTimerOver(timer.state)) {
      return null;
    }
    const { timeline, state } = timer;
    return {
      stepIndex: state.stepIndex,
      blockIndex: state.blockIndex,
      completedRoundCount: state.completedRoundCount,
      isPaused: state.status === 'paused',
      step: getCurrentStep(timeline, state),
      nextStep: findNextWorkStep(timeline, state.stepIndex),
    };
  },
  isEqual,
);

export const clockReadingAtom = selectAtom(
  timerAtom,
  (timer) => timer && calculateClockReading(timer.timeline, timer.state),
  isEqual,
);

/** `atMs` defaults to the current time. */
export const addTimerEventAtom = atom(null, (get, set, type: TimerEvent['type'], atMs?: number) => {
  const session = get(activeSessionAtom);
  if (session) {
    const event = { type, atMs: atMs ?? get(accountAtom).platform.clock.getNowMs() };
    set(activeSessionAtom, { ...session, events: [...session.events, event] });
  }
});
