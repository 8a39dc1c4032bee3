import type { PushDevice } from '@coached/api/endpoints/push';
import type { PushMessage } from '@coached/domain/notification';

export type PushFailure = {
  token: string;
  /** The service's error code. It is logged, so it never contains `token`. */
  reason: string;
  /** True when the service will never accept `token` again. */
  isUnregistered: boolean;
};

export type PushSender = {
  /** Sends `message` to every token, and returns the sends that failed instead of throwing. */
  sendMessage(tokens: string[], message: PushMessage): Promise<PushFailure[]>;
  /** Ends the connection that the sender keeps open. */
  close?(): Promise<void>;
};

/** A service that is not configured has no sender. */
export type PushSenders = Partial<Record<PushDevice['service'], PushSender>>;
