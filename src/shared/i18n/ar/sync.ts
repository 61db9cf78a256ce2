import type {sync as english} from '../en/sync';
import type {Translation} from '../types';

export const sync: Translation<typeof english> = {
  title: 'حالة المزامنة',
  syncNow: 'زامِن الآن',
  lastSynced: 'آخر مزامنة {{time}}',
  neverSynced: 'لم تتم المزامنة بعد',
  badge: {
    label: 'حالة المزامنة: {{summary}}',
    pending_zero: 'لا تغييرات معلّقة',
    pending_one: 'تغيير معلّق واحد',
    pending_two: 'تغييران معلّقان',
    pending_few: '{{count}} تغييرات معلّقة',
    pending_many: '{{count}} تغييرًا معلّقًا',
    pending_other: '{{count}} تغيير معلّق',
  },
  summary: {
    needs_review: 'يحتاج إلى مراجعتك',
    offline: 'غير متصل',
    interrupted: 'لم تكتمل المزامنة',
    pending: 'تغييرات بانتظار الرفع',
    downloading: 'جارٍ تنزيل سجلات العيادة',
    synced: 'كل شيء محدَّث',
  },
  syncing: 'جارٍ المزامنة…',
  syncedMessage: 'وصل إلى العيادة كل ما حفظته على هذا الهاتف.',
  offlineMessage:
    'يمكنك متابعة العمل. تُحفظ التغييرات على هذا الهاتف وتُرفع عند عودة الاتصال.',
  progress: {
    rows: 'السجلات المنزَّلة: {{completedCount}}',
    charts: 'ملفات المرضى المنزَّلة: {{completedCount}} من {{totalCount}}',
  },
  wrongDate: {
    title: 'تاريخ هذا الهاتف أو وقته غير صحيح',
    message:
      'صحّحه من إعدادات الهاتف لتُسجَّل الزيارات والقراءات بوقتها الصحيح. تغييراتك محفوظة.',
  },
  download: {
    day: {
      downloading: 'جارٍ تنزيل هذا اليوم…',
      missingTitle: 'هذا اليوم غير موجود على هذا الهاتف',
      missingMessage:
        'قد تكون فيه مواعيد غير ظاهرة. سيُنزَّل عند المزامنة التالية، ويمكنك الحجز الآن.',
    },
    chart: {
      downloading: 'جارٍ تنزيل ملف المريض…',
      missingTitle: 'ملف هذا المريض غير موجود على هذا الهاتف',
      missingMessage:
        'قد تكون فيه زيارات ووصفات وملفات غير ظاهرة. سيُنزَّل عند المزامنة التالية، ويمكنك الإضافة إليه الآن.',
    },
  },
  sections: {
    failed: 'تعذّر رفعها ({{itemCount}})',
    conflicts: 'غيّرها شخص آخر ({{itemCount}})',
    pending: 'بانتظار الرفع ({{itemCount}})',
  },
  newRow: {
    patients: 'مريض جديد: {{name}}',
    appointments: 'موعد للمريض {{name}}',
    visits: 'زيارة للمريض {{name}}',
    prescriptions: 'وصفة للمريض {{name}}',
    attachments: 'ملف مرفق للمريض {{name}}',
    measurements: 'قياس للمريض {{name}}',
  },
  changedRow: {
    patients: 'بيانات {{name}}',
    appointments: 'تعديل موعد {{name}}',
    visits: 'تعديل زيارة {{name}}',
    prescriptions: 'تعديل وصفة {{name}}',
    attachments: 'تعديل ملف مرفق للمريض {{name}}',
    measurements: 'تعديل قياس {{name}}',
  },
  deletedPatient: 'حذف {{name}}',
  unknownPatient: '(غير معروف)',
  changedFields: 'ما تغيّر: {{fields}}',
  savedAt: 'حُفظ في {{time}}',
  fieldValue: '{{field}}: {{value}}',
  retriesAutomatically:
    'التغيير محفوظ على هذا الهاتف ويُعاد إرساله عند كل مزامنة.',
  itemAction: '{{action}}: {{item}}',
  discardPrompt: {
    title: 'تجاهل هذا التغيير؟',
    message:
      'سيُزال «{{item}}» من هذا الهاتف ولن يصل إلى العيادة. لا يمكن التراجع عن ذلك.',
  },
  conflict: {
    lostValues: 'تغييرك الذي لم يُطبَّق',
    keptValues: 'سجل العيادة',
    patientKept: 'لم يُحذف المريض لأن له زيارة مسجَّلة.',
  },
  reasons: {
    unreachable: 'تعذّر الوصول إلى خادم العيادة.',
    timeout: 'تأخّر خادم العيادة في الرد.',
    invalid_reply:
      'جاء الرد من غير خادم العيادة. قد تتطلب شبكة Wi-Fi هذه تسجيل الدخول.',
    server_error: 'حدثت مشكلة في خادم العيادة.',
    storage_full:
      'مساحة التخزين في هذا الهاتف ممتلئة، فلا يمكن المزامنة. وفّر بعض المساحة.',
    unexpected: 'حدث خطأ على هذا الهاتف. حاول مجددًا.',
    request_refused: 'رفض خادم العيادة هذا التغيير.',
    invalid_change: 'تعذّر على خادم العيادة قراءة هذا التغيير.',
    invalid_value: 'لم يقبل خادم العيادة إحدى هذه القيم.',
    unknown_field:
      'إصدار خادم العيادة أقدم من أن يحفظ هذا التغيير. راجع مدير العيادة.',
    immutable_field: 'لم يعد من الممكن تغيير إحدى هذه القيم.',
    duplicate_id: 'هذا السجل موجود لدى العيادة بالفعل.',
    row_not_found: 'السجل الذي عدّلته لم يصل إلى العيادة.',
    reference_not_found:
      'المريض أو الموعد أو الزيارة المرتبطة به لم تصل إلى العيادة.',
    patient_mismatch: 'الزيارة أو الموعد المرتبط به يخص مريضًا آخر.',
    wrong_clinic: 'هذا السجل يخص عيادة أخرى.',
  },
};
