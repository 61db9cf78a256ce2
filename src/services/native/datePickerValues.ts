import type {DatePickerProps} from '../interfaces';

type Mode = DatePickerProps['mode'];

/** Locales with Latin digits, standard month names and the day first. */
const DATE_LOCALES: Record<string, string> = {en: 'en-GB', ar: 'ar-LY'};
/** The app writes every time with 24 hours and Latin digits. */
const TIME_LOCALE = 'en-GB';

/** Puts `value` in a Date's UTC fields, which no timezone or DST change affects. */
export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T00:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

export function fromPickerDate(mode: Mode, pickerDate: Date): string {
  const [date, time] = pickerDate.toISOString().split('T');
  return mode === 'date' ? date : time.slice(0, 'HH:mm'.length);
}

export function getPickerLocale(mode: Mode, language: string): string {
  return mode === 'time' ? TIME_LOCALE : DATE_LOCALES[language] ?? language;
}
