import { MINUTE_MS } from '@coached/domain/duration';
import { Platform as OperatingSystem, PermissionsAndroid } from 'react-native';
import { Notifications } from 'react-native-notifications';
import type { KeyValueStorage } from '../../keyValueStorage.ts';

const HAS_PROMPTED_KEY = 'hasPrompted';
const FIRST_ANDROID_VERSION_WITH_PROMPT = 33;
const IOS_POLL_INTERVAL_MS = 250;
const IOS_PROMPT_TIMEOUT_MS = MINUTE_MS;

type PermissionStatus = 'undetermined' | 'denied' | 'granted';

/** The one system permission that covers both reminders and push messages. */
export type NotificationPermission = {
  getStatus: () => Promise<PermissionStatus>;
  /** Shows the system's prompt while the status is undetermined, and returns the new status. */
  request: () => Promise<PermissionStatus>;
};

/** Despite its name, the library's method reports only whether notifications are allowed. */
function areNotificationsAllowed(): Promise<boolean> {
  return Notifications.isRegisteredForRemoteNotifications();
}

function showIosPrompt(): Promise<void> {
  return new Promise((resolve) => {
    const denial =
      Notifications.events().registerRemoteNotificationsRegistrationDenied(stopWaiting);
    // The library has no event for a grant, and the token event that follows needs a connection.
    const intervalId = setInterval(() => void checkForGrant(), IOS_POLL_INTERVAL_MS);
    // Nor does it report a request that fails.
    const timeoutId = setTimeout(stopWaiting, IOS_PROMPT_TIMEOUT_MS);

    async function checkForGrant(): Promise<void> {
      if (await areNotificationsAllowed()) {
        stopWaiting();
      }
    }

    function stopWaiting(): void {
      denial.remove();
      clearInterval(intervalId);
      clearTimeout(timeoutId);
      resolve();
    }

    Notifications.registerRemoteNotifications();
  });
}

/** The library cannot tell "undetermined" from "denied", so `storage` records the prompt. */
export function createNotificationPermission(storage: KeyValueStorage): NotificationPermission {
  const hasSystemPrompt =
    OperatingSystem.OS !== 'android' ||
    OperatingSystem.Version >= FIRST_ANDROID_VERSION_WITH_PROMPT;

  async function getStatus(): Promise<PermissionStatus> {
    if (await areNotificationsAllowed()) {
      return 'granted';
    }
    return hasSystemPrompt && storage.getItem(HAS_PROMPTED_KEY) === null
      ? 'undetermined'
      : 'denied';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    if ((await getStatus()) === 'undetermined') {
      await (OperatingSystem.OS === 'android'
        ? PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS')
        : showIosPrompt());
      storage.setItem(HAS_PROMPTED_KEY, 'true');
    }
    return getStatus();
  }

  return { getStatus, request: requestPermission };
}
