import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../errors';
import type {MailMessage} from './Mailer';

interface SmtpFailure {
  code?: string;
  responseCode?: number;
}

/** Sends `message`, and turns a failure into a 502. */
export async function sendMail(
  {mailer, logger}: Pick<ServerDependencies, 'mailer' | 'logger'>,
  message: MailMessage,
): Promise<void> {
  try {
    await mailer.send(message);
  } catch (error) {
    // The error's text can quote the recipient or the subject, which holds a code.
    const {code, responseCode} = error as SmtpFailure;
    logger.error({code, responseCode}, 'failed to send e-mail');
    throw new ApiError(
      502,
      'mail_failed',
      'the SMTP server did not accept the e-mail',
    );
  }
}
