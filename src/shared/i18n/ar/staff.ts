import type {staff as english} from '../en/staff';
import type {Translation} from '../types';

export const staff: Translation<typeof english> = {
  title: 'الطاقم',
  sections: {active: 'الأعضاء', invited: 'الدعوات', revoked: 'صلاحيات ملغاة'},
  you: 'أنت',
  role: 'الدور',
  roles: {head: 'رئيس', doctor: 'طبيب', staff: 'موظف'},
  roleHint: 'كل الأدوار تطّلع على جميع سجلات العيادة. الرئيس وحده يدير الطاقم.',
  headOnly: 'إدارة الطاقم متاحة لرئيس العيادة فقط',
  offline: 'أنت غير متصل. تعديل الطاقم يحتاج إلى اتصال.',
  invite: {
    title: 'دعوة زميل',
    email: {
      tab: 'بالبريد',
      hint: 'يصله رمز صالح لمدة {{days}} أيام.',
      submit: 'إرسال الدعوة',
    },
    account: {
      tab: 'بالمعرّف',
      hint: 'يظهر له بعد تسجيل الدخول. يحصل على الصلاحية فورًا.',
      submit: 'منح الصلاحية',
    },
    sent: 'أُرسلت الدعوة إلى {{name}}.',
    granted: 'مُنحت الصلاحية لـ {{name}}.',
    resend: 'إعادة إرسال الدعوة',
    again: 'الدعوة مجددًا',
    mailFailed:
      'حُفظت الدعوة لكن تعذّر إرسال رسالتها. أعد إرسالها الآن أو لاحقًا.',
  },
  setRole: {
    head: 'تعيين الدور: رئيس',
    doctor: 'تعيين الدور: طبيب',
    staff: 'تعيين الدور: موظف',
    done: 'تغيّر الدور.',
    selfTitle: 'التخلي عن دور الرئيس؟',
    selfMessage: 'لن تتمكن بعد ذلك من إدارة الطاقم.',
    confirm: 'تغيير دوري',
  },
  revoke: {
    active: {
      label: 'سحب الصلاحية',
      title: 'سحب صلاحية {{name}}؟',
      message:
        'ستمسح هواتفه سجلات العيادة عند المزامنة التالية، وستُفقد التغييرات التي لم تُرفع منها.',
      done: 'سُحبت الصلاحية.',
    },
    invited: {
      label: 'سحب الدعوة',
      title: 'سحب دعوة {{name}}؟',
      message: 'سيتوقف الرمز المرسل إليه عن العمل.',
      done: 'سُحبت الدعوة.',
    },
  },
};
