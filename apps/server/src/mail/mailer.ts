/** A plain-text message, so users' text in it is never interpreted. */
export type Email = { to: string; subject: string; text: string };

export type Mailer = {
  /** Rejects when the mail server did not accept `email`. */
  sendEmail(email: Email): Promise<void>;
};
