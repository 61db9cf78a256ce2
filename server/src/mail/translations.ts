import {
  INVITATION_LIFETIME_DAYS,
  VERIFICATION_CODE_LIFETIME_MINUTES,
  type Language,
  type StaffRole,
} from '@chartwren/domain';

interface MailTranslation {
  roles: Record<StaffRole, string>;
  verification: {
    formatSubject(code: string): string;
    introduction: string;
    footer: string;
  };
  invitation: {
    formatSubject(clinicName: string): string;
    formatIntroduction(clinicName: string, role: string): string;
    instructions: string;
    footer: string;
  };
}

export const MAIL_TRANSLATIONS: Record<Language, MailTranslation> = {
  en: {
    roles: {head: 'clinic head', doctor: 'a doctor', staff: 'a staff member'},
    verification: {
      formatSubject: code => `${code} is your Chartwren code`,
      introduction:
        'Enter this code in Chartwren to create your account or reset your password:',
      footer: `The code works once and expires in ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask for it, ignore this e-mail.`,
    },
    invitation: {
      formatSubject: clinicName => `Join ${clinicName} on Chartwren`,
      formatIntroduction: (clinicName, role) =>
        `You are invited to join ${clinicName} on Chartwren as ${role}.`,
      instructions:
        'Open Chartwren, and sign in or create an account with this e-mail address. Then enter this invitation code:',
      footer: `The code works once and expires in ${INVITATION_LIFETIME_DAYS} days. If you did not expect this invitation, ignore this e-mail.`,
    },
  },
  ar: {
    roles: {head: 'مدير العيادة', doctor: 'طبيب', staff: 'موظف'},
    verification: {
      formatSubject: code => `رمز التحقق ${code} لتطبيق Chartwren`,
      introduction:
        'أدخل هذا الرمز في Chartwren لإنشاء حسابك أو إعادة تعيين كلمة المرور:',
      footer: `يُستخدم الرمز مرة واحدة وتنتهي صلاحيته بعد ${VERIFICATION_CODE_LIFETIME_MINUTES} دقيقة. لا تشاركه مع أحد. إذا لم تطلبه فتجاهل هذه الرسالة.`,
    },
    invitation: {
      formatSubject: clinicName => `انضم إلى ${clinicName} على Chartwren`,
      formatIntroduction: (clinicName, role) =>
        `تمت دعوتك للانضمام إلى ${clinicName} على Chartwren بصفة ${role}.`,
      instructions:
        'افتح Chartwren وسجّل الدخول أو أنشئ حسابًا بهذا البريد الإلكتروني، ثم أدخل رمز الدعوة التالي:',
      footer: `يُستخدم الرمز مرة واحدة وتنتهي صلاحيته بعد ${INVITATION_LIFETIME_DAYS} أيام. إذا لم تكن تتوقع هذه الدعوة فتجاهل هذه الرسالة.`,
    },
  },
};
