import { afterAll } from 'vitest';
import { startInbox } from '../../dev/inbox.ts';
import { createSmtpMailer } from '../../src/mail/smtpMailer.ts';
import { findFreePort } from '../findFreePort.ts';

/** Gives a test file an SMTP server on loopback, and the real mailer that sends to it. */
export async function setUpInbox() {
  const ports = { smtpPort: await findFreePort(), webPort: await findFreePort() };
  let inbox = await startInbox(ports);
  afterAll(() => inbox.stop());

  return {
    webUrl: inbox.webUrl,
    mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, from: 'no-reply@example.com' }),

    async listEmailsContaining(text: string) {
      const emails = await (await fetch(`${inbox.webUrl}/api/email`)).json();
      return emails.filter((email) => email.text.includes(text));
    },

    async runDuringOutage(callback) {
      await inbox.stop();
      try {
        return await callback();
      } finally {
        inbox = await startInbox(ports);
      }
    },
  };
}
