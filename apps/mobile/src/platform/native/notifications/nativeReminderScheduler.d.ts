// Metro selects the .ios.ts or .android.ts implementation, but only for an import without a file
// extension. This keeps react-native-notify-kit, which iOS does not link, out of the iOS bundle.
import type { ReminderScheduler } from '../../reminderScheduler.ts';
import type { NotificationCenter } from './notificationCenter.ts';

export function createNativeReminderScheduler(center: NotificationCenter): ReminderScheduler;
