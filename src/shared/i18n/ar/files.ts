import type {files as english} from '../en/files';
import type {Translation} from '../types';

export const files: Translation<typeof english> = {
  emptyTitle: 'لا توجد ملفات',
  emptyMessage: 'افتح زيارة لإرفاق صورة أو مستند.',
  attach: 'إرفاق ملف',
  attaching: 'جارٍ الإرفاق…',
  attached: 'أُرفق الملف',
  sources: {
    camera: 'التقاط صورة',
    photos: 'اختيار صورة',
    documents: 'اختيار مستند',
  },
  defaultName: {
    photo: 'صورة {{date}} {{time}}',
    document: 'مستند {{date}} {{time}}',
  },
  camera: {
    blockedTitle: 'استخدام الكاميرا غير مسموح',
    blockedMessage:
      'لالتقاط صورة، اسمح للتطبيق باستخدام الكاميرا من إعدادات الهاتف.',
    unavailable: 'لا توجد في هذا الهاتف كاميرا يمكن للتطبيق استخدامها.',
  },
  size: {kilobytes: '{{value}} كيلوبايت', megabytes: '{{value}} ميغابايت'},
  tooLarge: 'لم يُرفق الملف: حجمه {{size}}، والحد الأقصى {{limit}}.',
  emptyFile:
    'لم يُرفق الملف لأنه فارغ. إن كان في التخزين السحابي فنزّله أولًا.',
  status: {
    upload_pending: 'بانتظار الرفع',
    upload_failed: 'تعذّر الرفع',
    not_downloaded: 'اضغط للتنزيل',
    not_uploaded: 'ما زال على هاتف آخر',
  },
  uploading: 'جارٍ الرفع {{percent}}',
  downloading: 'جارٍ التنزيل {{percent}}',
  actions: 'إجراءات الملف {{name}}',
  openExternally: 'فتح في تطبيق آخر',
  enteredInError: {
    title: 'هل أُدخل الملف {{name}} بالخطأ؟',
    message: 'سيبقى في ملف المريض مشطوبًا. لا يمكن التراجع عن ذلك.',
    confirm: 'شطب الملف',
  },
  openErrors: {
    title: 'تعذّر فتح هذا الملف',
    offline: 'هذا الملف غير موجود على هذا الهاتف. اتصل بالإنترنت لتنزيله.',
    not_uploaded:
      'الهاتف الذي أرفق هذا الملف لم يرفعه بعد. حاول مجددًا بعد مزامنة ذلك الهاتف.',
    no_viewer: 'لا يوجد على هذا الهاتف تطبيق يفتح هذا النوع من الملفات.',
  },
  image: {
    title: 'صورة',
    zoomIn: 'تكبير',
    zoomOut: 'تصغير',
    unsupportedTitle: 'يتعذّر عرض هذه الصورة في التطبيق',
    unsupportedMessage: 'قد يتمكن تطبيق آخر على هذا الهاتف من فتحها.',
  },
};
