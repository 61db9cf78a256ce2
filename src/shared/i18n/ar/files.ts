import type {files as english} from '../en/files';
import type {Translation} from '../types';

export const files: Translation<typeof english> = {
  emptyTitle: 'لا توجد ملفات',
  emptyMessage: 'افتح زيارة لإرفاق صورة أو مستند.',
};
