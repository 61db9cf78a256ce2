import type {staff as english} from '../en/staff';
import type {Translation} from '../types';

export const staff: Translation<typeof english> = {
  title: 'الطاقم',
  sections: {active: 'الأعضاء', invited: 'الدعوات', revoked: 'صلاحيات مسحوبة'},
  you: 'أنت',
  role: 'الدور',
  roles: {head: 'مدير', doctor: 'طبيب', staff: 'موظف'},
  roleHint: 'كل الأدوار تطّلع على جميع سجلات العيادة. المدير وحده يدير الطاقم.',
  headOnly: 'إدارة الطاقم متاحة لمدير العيادة فقط',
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
    head: 'تعيين الدور: مدير',
    doctor: 'تعيين الدور: طبيب',
    staff: 'تعيين الدور: موظف',
    done: 'تغيّر الدور.',
    selfTitle: 'التخلي عن دور المدير؟',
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
