import type {history as english} from '../en/history';
import type {Translation} from '../types';

export const history: Translation<typeof english> = {
  title: 'سجل التغييرات',
  insert: {
    patients: 'أُضيف المريض',
    appointments: 'حُجز موعد',
    visits: 'بدأت زيارة',
    prescriptions: 'أُضيفت وصفة',
    attachments: 'أُرفق ملف',
    measurements: 'أُضيف قياس',
  },
  update: {
    patients: 'عُدّلت بيانات المريض',
    appointments: 'عُدّل موعد',
    visits: 'عُدّلت زيارة',
    prescriptions: 'عُدّلت وصفة',
    attachments: 'عُدّل ملف مرفق',
    measurements: 'عُدّل قياس',
  },
  fields: {
    deleted: 'محذوف',
    staff_id: 'مقدّم الرعاية',
    start: 'البداية',
    end: 'النهاية',
    ended_at: 'وقت الإنهاء',
    reason: 'السبب',
    status: 'الحالة',
    appointment_id: 'مرتبطة بموعد',
  },
  values: {yes: 'نعم', no: 'لا', empty: '(فارغ)'},
  imported: 'استيراد من قائمة مرضى',
  recovered: 'استعادة من هاتف {{name}}',
  replacedValue: 'القيمة السابقة: {{value}}',
  lostValue: 'لم تُعتمد هذه القيمة لأن هاتفًا آخر عدّلها أيضًا',
  restoredPatient: 'أعاد هذا التغيير المريض المحذوف.',
  pendingChanges: 'لا تظهر هنا التغييرات التي لم يرفعها هذا الهاتف بعد.',
  emptyTitle: 'لا توجد تغييرات بعد',
  emptyMessage: 'يظهر هنا كل تغيير في هذا الملف بعد رفعه.',
  offlineTitle: 'يحتاج سجل التغييرات إلى اتصال',
  offlineMessage: 'السجل محفوظ على خادم العيادة، وسيُحمَّل عند عودة الاتصال.',
};
