import {
  dismissCoachMessageEndpoint,
  getCoachMessageEndpoint,
  type CoachMessage,
} from '@coached/api/endpoints/coachMessages';
import { useAtomValue } from 'jotai';
import { z } from 'zod';
import { useApiQuery } from '../../sync/apiQueries.ts';
import { updateCachedResponses } from '../../sync/updateCachedResponses.ts';
import { defineWrite } from '../../sync/write.ts';
import { isEntryOf, writeQueueAtom } from '../../sync/writeQueue.ts';

export const dismissCoachMessageWrite = defineWrite({
  kind: 'dismiss_coach_message',
  inputSchema: z.object({ messageId: z.uuid() }),
  describe: () => 'Dismiss your coach’s message',
  async send(account, { messageId }) {
    await account.apiClient.call(dismissCoachMessageEndpoint, { params: { messageId } });
    await updateCachedResponses(account, getCoachMessageEndpoint, ({ message }) => ({
      message: message?.id === messageId ? null : message,
    }));
  },
});

/** Returns the coach's latest message, or null from the moment that its dismissal is queued. */
export function useCoachMessage(): CoachMessage | null {
  const message = useApiQuery(getCoachMessageEndpoint, {}).data?.message ?? null;
  const isDismissed = useAtomValue(writeQueueAtom).some(
    (entry) => isEntryOf(dismissCoachMessageWrite, entry) && entry.input.messageId === message?.id,
  );
  return isDismissed ? null : message;
}
