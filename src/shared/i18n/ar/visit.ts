import type {visit as english} from '../en/visit';
import type {Translation} from '../types';

export const visit: Translation<typeof english> = {
  title: 'الزيارة',
  fields: {complaint: 'الشكوى', notes: 'الملاحظات', diagnosis: 'التشخيص'},
  inProgress: 'جارية',
  completed: 'مكتملة',
  walkIn: 'دون موعد',
  noText: 'لم يُكتب شيء',
  prescribe: 'وصف دواء',
  followUp: 'موعد متابعة',
  noRecords: 'ستظهر هنا قراءات هذه الزيارة ووصفاتها وملفاتها.',
  missing: {
    title: 'هذه الزيارة غير موجودة على هذا الهاتف',
    message: 'ارجع وافتح ملف المريض أثناء الاتصال بالإنترنت.',
  },
  saveStatus: {
    saved: 'محفوظة على الهاتف',
    savedShort: 'محفوظة',
    saving: 'جارٍ الحفظ…',
    failed: 'لم تُحفظ',
  },
  unsaved: {
    failed: 'تعذّر حفظ آخر ما كتبته.',
    tooLong: 'لم يتم الحفظ: يتجاوز هذا النص {{max}} حرف. اختصره.',
    title: 'هل تريد المغادرة دون حفظ؟',
    message: 'تعذّر حفظ آخر ما كتبته، وسيضيع إذا غادرت.',
  },
  complete: {
    action: 'إنهاء',
    title: 'هل تريد إنهاء زيارة {{name}}؟',
    message: 'يمكنك تعديلها والإضافة إليها لاحقًا.',
    confirm: 'إنهاء الزيارة',
    done: 'اكتملت الزيارة',
    textUnsaved: 'لم تُنهَ الزيارة لأن نصها غير محفوظ.',
  },
  enteredInError: {
    title: 'هل أُدخلت زيارة {{name}} هذه بالخطأ؟',
    message:
      'يبقى نصها وقراءاتها ووصفاتها وملفاتها مشطوبة في ملف المريض، وتُستبعد من الملخصات. تعود أي وصفة سابقة كُرّرت فيها سارية. لا يمكن التراجع عن ذلك.',
    confirm: 'شطب الزيارة',
  },
  replacedText: {
    changedElsewhere: 'عُدّل هذا النص للتو على هاتف آخر. النسختان محفوظتان.',
    title: '{{field}}: استُبدل هذا النص بعد تعديله على هاتفين',
    append: 'إلحاق',
  },
  list: {
    newVisit: 'زيارة جديدة',
    emptyTitle: 'لا توجد زيارات',
    emptyMessage:
      'استخدم «معاينة الآن» لمريض حاضر، أو «زيارة جديدة» لمكالمة هاتفية أو تقرير مختبر.',
  },
  lastVisit: {
    title: 'آخر زيارة',
    none: 'لا توجد زيارات سابقة',
  },
  notDownloaded: 'لم تُنزَّل على هذا الهاتف بعد',
};
