import type {validation as english} from '../en/validation';
import type {Translation} from '../types';

export const validation: Translation<typeof english> = {
  required: 'املأ هذا الحقل.',
  too_long: 'هذا النص طويل جدًا.',
  too_many_items: 'عناصر هذه القائمة كثيرة جدًا.',
  invalid_character: 'يحتوي هذا النص على رمز لا يمكن حفظه.',
  invalid_date: 'أدخل تاريخًا صحيحًا.',
  not_a_number: 'أدخل رقمًا واحدًا، مثل 72 أو 6.5.',
  not_an_integer: 'أدخل عددًا صحيحًا.',
};
