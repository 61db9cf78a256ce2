// Hermes has no Intl.PluralRules, which i18next needs for Arabic plurals.
import 'intl-pluralrules';
import {DEFAULT_LANGUAGE, type Language} from '@chartwren/domain';
import {createInstance, type i18n} from 'i18next';
import {ar} from './ar';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: {en: {translation: en}, ar: {translation: ar}},
    initAsync: false,
    // React Native renders text, not markup.
    interpolation: {escapeValue: false},
  });
  instance.init();
  return instance;
}
