import {SECOND_MS} from '@chartwren/domain';
import {createTransport} from 'nodemailer';
import type {Mailer} from './Mailer';

/** Below the app's 15 s request timeout, so that a stalled server is reported as such. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(message): Promise<void> {
      await transport.sendMail({...message, from});
    },
  };
}
