import { ANDROID_PUSH_CHANNEL_ID } from '@coached/api/endpoints/push';
import { SECOND_MS } from '@coached/domain/duration';
import type { PushMessage } from '@coached/domain/notification';
import { gaxios, type AuthClient } from 'google-auth-library';
import { z } from 'zod';
import { splitIntoBatches } from '../../splitIntoBatches.ts';
import type { PushFailure, PushSender } from './pushSender.ts';

/** FCM takes one token per request. */
const CONCURRENT_REQUEST_COUNT = 50;
const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

const errorDetailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorResponseSchema = z.object({ error: z.object({ details: z.array(errorDetailSchema) }) });

type FcmOptions = { baseUrl: string; projectId: string; authClient: AuthClient };

function toPushFailure(token: string, error: unknown): PushFailure {
  const response = error instanceof gaxios.GaxiosError ? error.response : undefined;
  if (!response) {
    return { token, reason: String(error), isUnregistered: false };
  }
  const details = errorResponseSchema.safeParse(response.data).data?.error.details ?? [];
  const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
  // INVALID_ARGUMENT is also the code for an invalid payload, which says nothing about the token.
  const isTokenMalformed = details
    .flatMap(({ fieldViolations }) => fieldViolations)
    .some(({ field }) => field === 'message.token');
  return {
    token,
    reason: errorCode ?? `HTTP ${response.status}`,
    isUnregistered: errorCode === 'UNREGISTERED' || isTokenMalformed,
  };
}

export function createFcmSender({ baseUrl, projectId, authClient }: FcmOptions): PushSender {
  async function sendToToken(token: string, message: PushMessage): Promise<PushFailure | null> {
    // With a `notification` field, Firebase would display it instead of react-native-notifications.
    const data = { ...message, android_channel_id: ANDROID_PUSH_CHANNEL_ID };
    try {
      await authClient.request({
        method: 'POST',
        url: `${baseUrl}/v1/projects/${projectId}/messages:send`,
        data: { message: { token, android: { priority: 'HIGH' }, data } },
        timeout: REQUEST_TIMEOUT_MS,
      });
      return null;
    } catch (error) {
      return toPushFailure(token, error);
    }
  }

  return {
    async sendMessage(tokens, message) {
      const failures: PushFailure[] = [];
      for (const batch of splitIntoBatches(tokens, CONCURRENT_REQUEST_COUNT)) {
        const results = await Promise.all(batch.map((token) => sendToToken(token, message)));
        failures.push(...results.filter((result) => result !== null));
      }
      return failures;
    },
  };
}
