import {
  escapeHtml,
  isRightToLeftLanguage,
  type Language,
  type StaffRole,
} from '@chartwren/domain';
import type {MailMessage} from './Mailer';
import {MAIL_TRANSLATIONS} from './translations';

interface CodeRecipient {
  email: string;
  code: string;
  language: Language;
}

interface InvitationDetails extends CodeRecipient {
  clinicName: string;
  role: StaffRole;
}

interface MessageContent {
  subject: string;
  paragraphs: string[];
  footer: string;
}

function renderHtml(
  {code, language}: CodeRecipient,
  {paragraphs, footer}: MessageContent,
): string {
  const direction = isRightToLeftLanguage(language) ? 'rtl' : 'ltr';
  return [
    `<div lang="${language}" dir="${direction}" style="font:16px/1.6 sans-serif;max-width:32em">`,
    ...paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`),
    `<p><strong dir="ltr" style="font:bold 28px monospace">${escapeHtml(
      code,
    )}</strong></p>`,
    `<p style="font-size:14px">${escapeHtml(footer)}</p>`,
    '</div>',
  ].join('\n');
}

function buildMessage(
  recipient: CodeRecipient,
  content: MessageContent,
): MailMessage {
  return {
    to: recipient.email,
    subject: content.subject,
    text: [...content.paragraphs, recipient.code, content.footer].join('\n\n'),
    html: renderHtml(recipient, content),
  };
}

export function buildVerificationMessage(
  recipient: CodeRecipient,
): MailMessage {
  const {verification} = MAIL_TRANSLATIONS[recipient.language];
  return buildMessage(recipient, {
    subject: verification.formatSubject(recipient.code),
    paragraphs: [verification.introduction],
    footer: verification.footer,
  });
}

export function buildInvitationMessage(
  details: InvitationDetails,
): MailMessage {
  const {invitation, roles} = MAIL_TRANSLATIONS[details.language];
  return buildMessage(details, {
    subject: invitation.formatSubject(details.clinicName),
    paragraphs: [
      invitation.formatIntroduction(details.clinicName, roles[details.role]),
      invitation.instructions,
    ],
    footer: invitation.footer,
  });
}
