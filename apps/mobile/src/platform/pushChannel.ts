import type { ApiClient } from '@coached/api/client';
import { registerPushDeviceEndpoint } from '@coached/api/endpoints/push';
import type { PushMessage } from '@coached/domain/notification';
import { Platform as OperatingSystem } from 'react-native';

export type PushChannel = {
  /** Shows the system's prompt unless the member has already answered it. */
  requestPermission(): Promise<void>;
  /** Sends the device's token to the server. Does nothing without permission, and never prompts. */
  registerDevice(): Promise<void>;
  /** Reports messages that arrive in the foreground. Returns the function that stops this. */
  subscribeToMessages(listener: (message: PushMessage) => void): () => void;
  /** Reports taps, including the one that launched the app. Returns the function that stops this. */
  subscribeToTaps(listener: (message: PushMessage) => void): () => void;
};

export type PushContext = { apiClient: ApiClient };

/** Returns a function that registers a token, without a request when it is already registered. */
export function createTokenRegistrar({ apiClient }: PushContext): (token: string) => Promise<void> {
  const service = OperatingSystem.OS === 'android' ? 'fcm' : 'apns';
  let registeredToken: string | null = null;
  return async (token) => {
    if (token !== registeredToken) {
      await apiClient.call(registerPushDeviceEndpoint, { body: { service, token } });
      registeredToken = token;
    }
  };
}
