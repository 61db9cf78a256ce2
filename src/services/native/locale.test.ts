import {I18nManager} from 'react-native';
import {findBestLanguageTag} from 'react-native-localize';
import {locale} from './locale';

jest.mock('react-native', () => ({
  I18nManager: {allowRTL: jest.fn(), forceRTL: jest.fn()},
}));
jest.mock('react-native-localize', () => ({findBestLanguageTag: jest.fn()}));

it.each([
  ['ar', {languageTag: 'ar', isRTL: true}],
  [undefined, undefined],
])('finds the language %p for the match %j', (expected, match) => {
  findBestLanguageTag.mockReturnValue(match);

  expect(locale.findBestLanguage(['en', 'ar'])).toBe(expected);
});

it.each([true, false])(
  "overrides the phone's direction with isRightToLeft %p",
  isRightToLeft => {
    locale.setRightToLeft(isRightToLeft);

    expect(I18nManager.allowRTL).toHaveBeenLastCalledWith(isRightToLeft);
    expect(I18nManager.forceRTL).toHaveBeenLastCalledWith(isRightToLeft);
  },
);
