import type {MailMessage} from '../../../server/src/mail/Mailer';

/** Returns the verification or invitation code in the last message to `email`. */
export function getLatestCode(messages: MailMessage[], email: string): string {
  const latestMessage = messages.filter(({to}) => to === email).pop();
  const code = latestMessage?.text.match(/^[\dA-Z-]{8,}$/m)?.[0];
  if (!code) {
    throw new Error(`no message to ${email} contains a code`);
  }
  return code;
}
