import type {Mailer} from '../../server/src/mail/Mailer';

/** Prints each message instead of sending it. */
export const consoleMailer: Mailer = {
  async send({to, subject, text}) {
    console.log(
      `\n--- E-mail to ${to} ---\nSubject: ${subject}\n\n${text}\n---`,
    );
  },
};
