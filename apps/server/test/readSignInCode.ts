import { setTimeout } from 'node:timers/promises';

const MAX_ATTEMPT_COUNT = 200;
const POLL_INTERVAL_MS = 50;

/** Returns the code in the latest email to `email` in the MailDev inbox at `inboxUrl`. */
export async function readSignInCode(inboxUrl: string, email: string): Promise<string> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const messages = await (await fetch(`${inboxUrl}/api/email`)).json();
    const [latestMessage] = messages
      .filter(({ to }) => to[0].address === email)
      .sort((first, second) => second.time.localeCompare(first.time));
    if (latestMessage) {
      return latestMessage.subject.match(/\d{6}/)[0];
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`the inbox has no email to ${email}`);
}
