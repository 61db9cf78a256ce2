export const LANGUAGES = ['en', 'ar'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

export function isRightToLeftLanguage(language: Language): boolean {
  return language === 'ar';
}
