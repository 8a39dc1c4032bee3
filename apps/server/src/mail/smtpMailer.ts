import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

/** Shorter than the client's request timeout, so that the client receives the 503. */
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer({ smtpUrl, from }: { smtpUrl: string; from: string }): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport.sendMail({ ...email, from });
    },
  };
}
