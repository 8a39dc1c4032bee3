export type Reminder = {
  /** The id of the schedule entry. */
  id: string;
  workoutId: string;
  fireAtMs: number;
  title: string;
  body: string;
};

/** `inexact`: notifications are allowed, but Android may deliver them up to an hour late. */
export type ReminderPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

export type ReminderScheduler = {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system's prompt while the permission is undetermined. */
  requestPermission(): Promise<ReminderPermission>;
  /** Opens the system page on which the member can grant what is missing. */
  openPermissionSettings(): Promise<void>;
  /** Makes `reminders`, which are in the future and in time order, the only pending ones. */
  replaceReminders(reminders: readonly Reminder[]): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the function that stops this. */
  subscribeToTaps(listener: (workoutId: string) => void): () => void;
};
