import {I18nManager} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import type {LocaleAdapter} from '../interfaces';

export const locale: LocaleAdapter = {
  findBestLanguage: languages => findBestLanguageTag(languages)?.languageTag,
  isRightToLeft: () => I18nManager.isRTL,
  setRightToLeft(isRightToLeft) {
    // Without allowRTL(false), English is mirrored on a phone set to Arabic.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
  },
};
