import type {prescriptions as english} from '../en/prescriptions';
import type {Translation} from '../types';

export const prescriptions: Translation<typeof english> = {
  activeTitle: 'الوصفات السارية',
  noneActive: 'لا توجد وصفات سارية',
  active: 'سارية',
  ended: 'منتهية',
  emptyTitle: 'لا توجد وصفات',
  emptyMessage: 'افتح زيارة لوصف دواء.',
  ongoing: 'مستمر',
  until: 'حتى {{date}}',
  dayCount_zero: '{{count}}\u00a0يوم',
  dayCount_one: 'يوم واحد',
  dayCount_two: 'يومان',
  dayCount_few: '{{count}}\u00a0أيام',
  dayCount_many: '{{count}}\u00a0يومًا',
  dayCount_other: '{{count}}\u00a0يوم',
  stop: {
    action: 'إيقاف الوصفة',
    title: 'هل تريد إيقاف {{prescription}}؟',
    message: 'ستُنقل إلى الوصفات المنتهية، ويمكنك تكرارها لاحقًا.',
    confirm: 'إيقاف',
  },
  enteredInError: {
    title: 'هل أُدخلت وصفة {{prescription}} بالخطأ؟',
    message:
      'تبقى مشطوبة في ملف المريض، وتُستبعد من الملخصات. لا يمكن التراجع عن ذلك.',
    renewal:
      'تعود الوصفة السابقة التي حلّت هذه محلها سارية، ما لم تنتهِ مدتها أو يوصف الدواء من جديد.',
    confirm: 'شطب الوصفة',
  },
  form: {
    title: 'إضافة وصفة',
    repeat: 'تكرار وصفة سابقة',
    repeatItem: 'تكرار {{name}}، {{course}}',
    renewal: 'عند الحفظ تنتهي الوصفة السابقة وتحل هذه محلها.',
    visitInError:
      'شُطبت هذه الزيارة للتو لأنها أُدخلت بالخطأ. ابدأ زيارة جديدة لوصف الدواء.',
    drug: 'الدواء',
    dose: 'الجرعة',
    frequency: 'عدد المرات',
    duration: 'المدة',
    durationUnit: 'بالأيام',
    durationHint: 'اتركها فارغة إذا كان العلاج مستمرًا.',
    invalidDuration: 'أدخل عددًا صحيحًا من الأيام من 1 إلى {{max}}.',
    save: 'حفظ الوصفة',
  },
  frequencies: {
    onceDaily: 'مرة يوميًا',
    twiceDaily: 'مرتين يوميًا',
    threeTimesDaily: 'ثلاث مرات يوميًا',
    atNight: 'ليلًا',
    asNeeded: 'عند الحاجة',
  },
  notationHints: {
    missing_leading_zero:
      'ضع صفرًا قبل الفاصلة العشرية: قد تُقرأ «\u2066.5\u2069» على أنها 5.',
    trailing_zero: 'احذف الصفر الأخير: قد تُقرأ «5.0» على أنها 50.',
    abbreviated_units:
      'اكتب «وحدة»: قد تُقرأ «U» على أنها 0، و«IU» على أنها IV.',
    microgram_symbol: 'اكتب «ميكروغرام»: قد تُقرأ «µg» على أنها mg.',
    abbreviated_daily:
      'اكتب «يوميًا» أو «يومًا بعد يوم»: قد تُقرأ «QD» و«QOD» على أنهما QID.',
  },
  nameMatch: {
    allergyTitle: 'هذا الاسم يطابق حساسية مسجلة',
    duplicateTitle: 'هذا الاسم يطابق وصفة سارية',
    allergy: 'لدى {{name}} حساسية مسجلة تجاه {{allergies}}.',
    duplicate: 'لدى {{name}} بالفعل {{prescriptions}}.',
    limits:
      'تُقارن الأسماء فقط بالحساسية والوصفات السارية. لا تُفحص فئات الأدوية ولا أسماؤها التجارية ولا تداخلاتها ولا جرعاتها.',
    confirm: 'وصف الدواء رغم ذلك',
  },
  pdf: {
    share: 'مشاركة الوصفات أو طباعتها',
    failed: 'تعذّر إنشاء ملف PDF. تحقق من مساحة التخزين ثم حاول مجددًا.',
    title: 'وصفة طبية',
    patient: 'المريض',
    recordNumber: 'رقم الملف {{number}}',
    startDate: 'تاريخ البدء',
    prescriber: 'واصف الدواء',
    signature: 'التوقيع',
  },
};
