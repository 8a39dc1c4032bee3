import { listUpcomingSignals } from '@coached/domain/timer/listUpcomingSignals';
import type { Account } from '../../account/account.ts';
import { activeSessionAtom, isSoundOnAtom, timerAtom, timerPositionAtom } from './sessionAtoms.ts';

const TICK_INTERVAL_MS = 100;

/** Runs the ticks, signals, haptics and keep-awake of the player. Returns the function that stops them. */
export function startTimerEffects({ store, platform }: Account, title: string): () => void {
  const { clock, device, timerAudio } = platform;
  const signalPlayer = timerAudio.openPlayer({ title, onScheduleStale: scheduleSignals });

  function scheduleSignals(): void {
    store.set(timerAtom);
    const timer = store.get(timerAtom);
    const isAudible = timer !== null && store.get(isSoundOnAtom);
    signalPlayer.scheduleSignals(isAudible ? listUpcomingSignals(timer.timeline, timer.state) : []);
  }

  scheduleSignals();
  const cleanups = [
    clock.subscribeToTicks(TICK_INTERVAL_MS, () => store.set(timerAtom)),
    store.sub(activeSessionAtom, scheduleSignals),
    store.sub(isSoundOnAtom, scheduleSignals),
    device.subscribeToForeground(scheduleSignals),
    store.sub(timerPositionAtom, () => device.playHaptic()),
    device.keepScreenAwake(),
    () => signalPlayer.close(),
  ];
  return () => cleanups.forEach((cleanUp) => cleanUp());
}
