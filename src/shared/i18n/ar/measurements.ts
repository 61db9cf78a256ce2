import type {measurements as english} from '../en/measurements';
import type {Translation} from '../types';

export const measurements: Translation<typeof english> = {
  latestVitals: 'أحدث القياسات',
  add: 'إضافة قياس',
  enteredByHand: 'أُدخل يدويًا',
  device: 'جهاز',
  today: 'اليوم',
  pulse: 'النبض {{pulse}}',
  emptyTitle: 'لا توجد قياسات',
  emptyMessage: 'خذ قراءة من جهاز، أو أدخلها يدويًا.',
  types: {bp: 'ضغط الدم', weight: 'الوزن', glucose: 'سكر الدم'},
  levels: {high: 'مرتفع', low: 'منخفض'},
  pulseLevels: {high: 'نبض مرتفع', low: 'نبض منخفض'},
  trend: {
    title: 'التغيّر مع الوقت',
    description:
      'التغيّر من {{first}} في {{firstDate}} إلى {{last}} في {{lastDate}}',
    usualRange: 'النطاق المعتاد للبالغين: من {{min}} إلى {{max}}',
  },
  fields: {
    systolic: 'الانقباضي',
    diastolic: 'الانبساطي',
    pulse: 'النبض (اختياري)',
    weight_kg: 'الوزن',
    glucose_mmol: 'سكر الدم',
  },
  form: {
    unit: 'الوحدة',
    pulseUnit: 'نبضة/د',
    save: 'حفظ القياس',
    saved: 'حُفظ في ملف المريض',
    outOfRange: 'أدخل قيمة من {{min}} إلى {{max}} {{unit}}.',
    systolicNotAboveDiastolic: 'يجب أن يكون الانقباضي أعلى من الانبساطي.',
  },
  enteredInError: {
    title: 'هل أُدخل القياس {{measurement}} بالخطأ؟',
    message:
      'سيبقى في ملف المريض مشطوبًا، ولن يظهر في أحدث القياسات أو الرسوم. لا يمكن التراجع عن ذلك.',
    confirm: 'شطب القياس',
  },
};
