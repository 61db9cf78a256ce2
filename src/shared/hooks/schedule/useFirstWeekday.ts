import type {Language} from '@chartwren/domain';
import {useLanguage} from '../useLanguage';

const MONDAY = 1;
const SATURDAY = 6;

const FIRST_WEEKDAYS: Record<Language, number> = {en: MONDAY, ar: SATURDAY};

export function useFirstWeekday(): number {
  return FIRST_WEEKDAYS[useLanguage()];
}
