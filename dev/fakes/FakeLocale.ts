import type {LocaleAdapter} from '../../src/services/interfaces';

export class FakeLocale implements LocaleAdapter {
  isRightToLeftAtNextStart: boolean;
  private isRightToLeftAtStart: boolean;

  /** `language` is the language of the phone's system settings. */
  constructor(public language = 'en') {
    this.isRightToLeftAtStart = language === 'ar';
    this.isRightToLeftAtNextStart = this.isRightToLeftAtStart;
  }

  findBestLanguage<Language extends string>(
    languages: readonly Language[],
  ): Language | undefined {
    return languages.find(language => language === this.language);
  }

  isRightToLeft(): boolean {
    return this.isRightToLeftAtStart;
  }

  setRightToLeft(isRightToLeft: boolean): void {
    this.isRightToLeftAtNextStart = isRightToLeft;
  }

  /** Applies the last `setRightToLeft`, as an app start does. */
  applyDirection(): void {
    this.isRightToLeftAtStart = this.isRightToLeftAtNextStart;
  }
}
