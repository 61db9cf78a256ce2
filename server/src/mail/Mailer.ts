export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepts `message`. */
  send(message: MailMessage): Promise<void>;
}
