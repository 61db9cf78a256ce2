import type {settings as english} from '../en/settings';
import type {Translation} from '../types';

export const settings: Translation<typeof english> = {
  title: 'الإعدادات',
  accountId: 'معرّف الحساب: {{accountId}}',
  preferences: 'التفضيلات',
  language: 'اللغة',
  languages: {en: 'English', ar: 'العربية'},
  directionNotice:
    'يتغير اتجاه الواجهة عند التشغيل التالي. أغلق التطبيق تمامًا ثم افتحه مجددًا.',
  lockTimeout: 'مهلة القفل',
  lockAfter_zero: 'فور الانتقال إلى الخلفية',
  lockAfter_one: 'بعد دقيقة في الخلفية',
  lockAfter_two: 'بعد دقيقتين في الخلفية',
  lockAfter_few: 'بعد {{count}} دقائق في الخلفية',
  lockAfter_many: 'بعد {{count}} دقيقة في الخلفية',
  lockAfter_other: 'بعد {{count}} دقيقة في الخلفية',
  glucoseUnit: 'وحدة السكر',
  devices: 'الأجهزة',
  devicesHint: 'أجهزة الضغط والموازين وأجهزة السكر',
  syncStatus: 'حالة المزامنة',
  syncStatusHint: 'آخر مزامنة والتغييرات المعلّقة',
  staffHint: 'الأعضاء والأدوار والدعوات',
  security: 'الحساب والبيانات',
  version: 'الإصدار {{version}}',
  signOut: {
    label: 'تسجيل الخروج',
    title: 'تسجيل الخروج؟',
    message: 'ستُمسح سجلات العيادة من هذا الهاتف، وتبقى على خادم العيادة.',
    confirmLoss: 'الخروج وفقدانها',
  },
  erase: {
    label: 'مسح البيانات المحلية',
    title: 'مسح البيانات المحلية؟',
    message:
      'ستُمسح سجلات العيادة وأجهزتك المقترنة وتفضيلاتك من هذا الهاتف، وسيُسجَّل خروجك. تبقى السجلات على خادم العيادة.',
    confirmLoss: 'المسح وفقدانها',
  },
  loss: {
    warning:
      'لم يُرفع بعد: {{items}}. هذه البيانات على هذا الهاتف فقط وستُفقد نهائيًا. للاحتفاظ بها، ألغِ وأجرِ المزامنة أولًا.',
    changes_zero: 'لا تغييرات معلّقة',
    changes_one: 'تغيير معلّق واحد',
    changes_two: 'تغييران معلّقان',
    changes_few: '{{count}} تغييرات معلّقة',
    changes_many: '{{count}} تغييرًا معلّقًا',
    changes_other: '{{count}} تغيير معلّق',
    uploads_zero: 'لا ملفات',
    uploads_one: 'ملف واحد',
    uploads_two: 'ملفان',
    uploads_few: '{{count}} ملفات',
    uploads_many: '{{count}} ملفًا',
    uploads_other: '{{count}} ملف',
  },
  otherPhones: {
    label: 'مسح هواتفي الأخرى',
    hint: 'إن فُقد أحدها أو سُرق',
    title: 'مسح هواتفك الأخرى؟',
    message:
      'كل هاتف آخر مسجَّل بحسابك سيمسح سجلات العيادة عند اتصال التطبيق عليه في المرة التالية. ستُفقد التغييرات التي لم ترسلها تلك الهواتف. يبقى دخولك مسجَّلًا على هذا الهاتف.',
    confirm: 'مسح الهواتف الأخرى',
    done: 'ستُمسح هواتفك الأخرى عند اتصالها التالي.',
  },
};
