import {
  isRightToLeftLanguage,
  toClinicDate,
  toClinicTime,
  type CalendarDate,
  type Instant,
  type Language,
} from '@chartwren/domain';
import {format} from 'date-fns/format';
import {ar} from 'date-fns/locale/ar';
import {enUS} from 'date-fns/locale/en-US';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';

const DATE_LOCALES = {en: enUS, ar};

// Arabic does not abbreviate the names of months.
const DATE_PATTERNS = {
  date: {en: 'd MMM yyyy', ar: 'd MMMM yyyy'},
  dayMonth: {en: 'd MMM', ar: 'd MMMM'},
  weekdayDayMonth: {en: 'EEE d MMM', ar: 'EEEE d MMMM'},
  full: {en: 'EEEE d MMMM yyyy', ar: 'EEEE d MMMM yyyy'},
  monthYear: {en: 'MMMM yyyy', ar: 'MMMM yyyy'},
  weekday: {en: 'EEE', ar: 'EEE'},
  day: {en: 'd', ar: 'd'},
};

export const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
export const POP_DIRECTIONAL_ISOLATE = '\u2069';
const DETAIL_SEPARATOR = ' · ';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

type DateStyle = keyof typeof DATE_PATTERNS;

/**
 * Formats values in the app's language and the clinic's timezone. Digits are
 * Latin in every language, as on medical devices and drug packaging.
 */
export interface Formatter {
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** Formats the clinic's date at `instant`. */
  formatInstantDate(instant: Instant, style?: DateStyle): string;
  formatTime(instant: Instant): string;
  formatDateTime(instant: Instant, style?: DateStyle): string;
  formatTimeRange(startsAt: Instant, endsAt: Instant): string;
  formatDuration(totalMinutes: number): string;
  formatList(items: readonly string[]): string;
  /** Joins the non-empty `parts` with a middle dot. */
  formatDetails(parts: (string | null | undefined | false)[]): string;
  /** Keeps a value such as 120/80 in its order inside right-to-left text. */
  isolateLeftToRight(text: string): string;
  /** Keeps a user's `text` from reordering the text around it. */
  isolateText(text: string): string;
}

/**
 * Isolates `line` in the direction of its first letter. Unicode's first-strong
 * isolate would skip the letters inside nested isolates.
 */
function isolateLine(line: string): string {
  const firstLetter = line.match(/\p{L}/u)?.[0] ?? '';
  const isolate = RIGHT_TO_LEFT_LETTER.test(firstLetter)
    ? RIGHT_TO_LEFT_ISOLATE
    : LEFT_TO_RIGHT_ISOLATE;
  return `${isolate}${line}${POP_DIRECTIONAL_ISOLATE}`;
}

export function createFormatter(
  language: Language,
  timezone: string,
  t: TFunction,
): Formatter {
  const isRightToLeft = isRightToLeftLanguage(language);

  function formatDate(date: CalendarDate, style: DateStyle = 'date'): string {
    return format(parseISO(date), DATE_PATTERNS[style][language], {
      locale: DATE_LOCALES[language],
    });
  }

  function formatInstantDate(instant: Instant, style?: DateStyle): string {
    return formatDate(toClinicDate(instant, timezone), style);
  }

  function formatTime(instant: Instant): string {
    return toClinicTime(instant, timezone);
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = Math.floor(totalMinutes % 60);
    if (hours === 0) {
      return t('common.duration.minutes', {minutes});
    }
    return minutes === 0
      ? t('common.duration.hours', {hours})
      : t('common.duration.hoursAndMinutes', {hours, minutes});
  }

  function isolateLeftToRight(text: string): string {
    return isRightToLeft
      ? `${LEFT_TO_RIGHT_ISOLATE}${text}${POP_DIRECTIONAL_ISOLATE}`
      : text;
  }

  function isolateText(text: string): string {
    if (!isRightToLeft && !RIGHT_TO_LEFT_LETTER.test(text)) {
      return text;
    }
    // An isolate ends at a line break.
    return text.replace(/.+/g, isolateLine);
  }

  function formatList(items: readonly string[]): string {
    return items.map(isolateText).join(t('common.listSeparator'));
  }

  function isolateDetail(text: string): string {
    // Isolated as a whole, nested details would take the order of their first letter.
    const hasNestedDetails = text.includes(
      POP_DIRECTIONAL_ISOLATE + DETAIL_SEPARATOR,
    );
    return hasNestedDetails ? text : isolateText(text);
  }

  return {
    formatDate,
    formatInstantDate,
    formatTime,
    formatDuration,
    formatList,
    isolateLeftToRight,
    isolateText,
    formatDateTime: (instant, style) =>
      formatList([formatInstantDate(instant, style), formatTime(instant)]),
    formatTimeRange: (startsAt, endsAt) =>
      isolateLeftToRight(`${formatTime(startsAt)}–${formatTime(endsAt)}`),
    formatDetails: parts =>
      parts
        .flatMap(part => (part ? isolateDetail(part) : []))
        .join(DETAIL_SEPARATOR),
  };
}
