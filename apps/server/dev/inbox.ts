import { MailDev } from 'maildev';

export type Inbox = { smtpUrl: string; webUrl: string; stop: () => Promise<void> };

/** Starts a catch-all SMTP server with a web inbox, on loopback. */
export async function startInbox({
  smtpPort,
  webPort,
}: {
  smtpPort: number;
  webPort: number;
}): Promise<Inbox> {
  const mailDev = new MailDev({
    smtp: smtpPort,
    web: webPort,
    ip: '127.0.0.1',
    webIp: '127.0.0.1',
    silent: true,
  });
  await mailDev.start();
  return {
    smtpUrl: `smtp://127.0.0.1:${smtpPort}?ignoreTLS=true`,
    webUrl: `http://127.0.0.1:${webPort}`,
    stop: () => mailDev.stop(),
  };
}
