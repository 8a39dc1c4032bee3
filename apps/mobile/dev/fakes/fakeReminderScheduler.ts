import type { Clock } from '../../src/platform/clock.ts';
import { createEventBuffer } from '../../src/platform/createEventBuffer.ts';
import type {
  Reminder,
  ReminderPermission,
  ReminderScheduler,
} from '../../src/platform/reminderScheduler.ts';

type FakeReminderScheduler = ReminderScheduler & {
  permission: ReminderPermission;
  /** What the member answers when asked. */
  promptAnswer: ReminderPermission;
  listPendingReminders(): Reminder[];
  listDeliveredReminders(): Reminder[];
  tapReminder(reminder: Reminder): void;
};

/** Delivers a reminder when `clock` passes its time. */
export function createFakeReminderScheduler(clock: Pick<Clock, 'getNowMs'>): FakeReminderScheduler {
  const taps = createEventBuffer<string>();
  let reminders: Reminder[] = [];

  const scheduler: FakeReminderScheduler = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    listPendingReminders: () => reminders.filter(({ fireAtMs }) => fireAtMs > clock.getNowMs()),
    listDeliveredReminders: () => reminders.filter(({ fireAtMs }) => fireAtMs <= clock.getNowMs()),
    tapReminder: ({ workoutId }) => taps.emit(workoutId),

    getPermission: () => Promise.resolve(scheduler.permission),
    requestPermission() {
      if (scheduler.permission === 'undetermined') {
        scheduler.permission = scheduler.promptAnswer;
      }
      return scheduler.getPermission();
    },
    openPermissionSettings() {
      scheduler.permission = 'granted';
      return Promise.resolve();
    },
    replaceReminders(pendingReminders) {
      reminders = [...scheduler.listDeliveredReminders(), ...pendingReminders];
      return Promise.resolve();
    },
    subscribeToTaps: taps.subscribe,
  };
  return scheduler;
}
