import type {Language} from '@chartwren/domain';
import type {z} from 'zod';
import {configurationSchema} from '../configuration';
import {buildInvitationMessage} from '../mail/messages';
import {createSmtpMailer} from '../mail/smtpMailer';

export const invitationEnvironmentSchema = configurationSchema
  .pick({DATABASE_URL: true, SMTP_URL: true, MAIL_FROM: true})
  .partial({SMTP_URL: true, MAIL_FROM: true});

interface HeadInvitation {
  clinicName: string;
  email: string;
  language: Language;
  code: string;
}

/** Prints the code and e-mails it. A failed e-mail is a warning, as the code is valid. */
export async function deliverHeadInvitation(
  {SMTP_URL, MAIL_FROM}: z.infer<typeof invitationEnvironmentSchema>,
  invitation: HeadInvitation,
): Promise<void> {
  console.log(`invitation_code: ${invitation.code}`);
  if (!SMTP_URL || !MAIL_FROM) {
    console.error(
      'SMTP_URL or MAIL_FROM is not set. Give the code to the head.',
    );
    return;
  }
  try {
    await createSmtpMailer(SMTP_URL, MAIL_FROM).send(
      buildInvitationMessage({...invitation, role: 'head'}),
    );
    console.error(`The invitation was e-mailed to ${invitation.email}.`);
  } catch (error) {
    console.error(`The e-mail failed (${error}). Give the code to the head.`);
  }
}
