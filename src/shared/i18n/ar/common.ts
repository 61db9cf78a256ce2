import type {common as english} from '../en/common';
import type {Translation} from '../types';

export const common: Translation<typeof english> = {
  appName: 'Chartwren',
  back: 'رجوع',
  cancel: 'إلغاء',
  close: 'إغلاق',
  delete: 'حذف',
  discard: 'تجاهل',
  dismiss: 'إخفاء',
  done: 'تم',
  loading: 'جارٍ التحميل',
  moreActions: 'إجراءات أخرى',
  openSettings: 'فتح الإعدادات',
  openChart: 'فتح ملف المريض',
  openVisit: 'فتح الزيارة',
  retry: 'إعادة المحاولة',
  save: 'حفظ',
  undo: 'تراجع',
  clearSearch: 'مسح البحث',
  removeItem: 'إزالة {{item}}',
  showPassword: 'إظهار كلمة المرور',
  hidePassword: 'إخفاء كلمة المرور',
  enteredInError: 'أُدخل بالخطأ',
  listSeparator: '، ',
  duration: {
    minutes: '{{minutes}} د',
    hours: '{{hours}} س',
    hoursAndMinutes: '{{hours}} س {{minutes}} د',
  },
  discardPrompt: {
    title: 'هل تريد تجاهل التغييرات؟',
    message: 'لم يُحفظ ما أدخلته.',
    keepEditing: 'متابعة التعديل',
  },
  errors: {
    actionFailed: 'تعذّر تنفيذ الإجراء ولم يُحفظ شيء. حاول مجددًا.',
    diskFull:
      'لم يتم الحفظ: مساحة التخزين في هذا الهاتف ممتلئة. وفّر بعض المساحة ثم حاول مجددًا.',
    loadFailedTitle: 'تعذّر التحميل',
    loadFailedMessage: 'لم تتغير سجلاتك. حاول مجددًا.',
  },
};
