import type { TimerSignal } from '@coached/domain/timer/listUpcomingSignals';

export type SignalPlayer = {
  /** Replaces the pending signals. They sound on the audio clock, also while JavaScript is suspended. */
  scheduleSignals(signals: TimerSignal[]): void;
  /** Lets a due signal finish, then releases the audio session. */
  close(): void;
};

export type SignalPlayerOptions = {
  /** Shown in Android's playback notification. */
  title: string;
  /** Called after the last signal, and after an interruption that stopped the audio clock. */
  onScheduleStale: () => void;
};

export type TimerAudio = { openPlayer(options: SignalPlayerOptions): SignalPlayer };
