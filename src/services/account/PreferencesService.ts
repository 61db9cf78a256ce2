import {
  DEFAULT_LANGUAGE,
  isRightToLeftLanguage,
  LANGUAGES,
} from '@chartwren/domain';
import {Mutex} from 'async-mutex';
import {
  DEFAULT_PREFERENCES,
  preferencesChanged,
  type Preferences,
} from '../../shared/redux/preferencesSlice';
import type {AppStore} from '../../shared/redux/store';
import type {AppServices} from '../interfaces';
import {SecureEntry} from './SecureEntry';

/**
 * The phone's preferences, which apply before sign-in too. Only the user's own
 * choices are stored, so an unchosen language follows the phone's.
 */
export class PreferencesService {
  private readonly mutex = new Mutex();
  private readonly entry: SecureEntry<Partial<Preferences>>;
  private choices: Partial<Preferences> = {};

  constructor(
    private readonly services: AppServices,
    private readonly store: AppStore,
  ) {
    this.entry = new SecureEntry(services.secureStorage, 'preferences');
  }

  /** Never rejects: if the storage is unreadable, the current choices stay. */
  loadPreferences(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const choices = await this.entry.read().catch(() => this.choices);
      this.applyChoices(choices ?? {});
    });
  }

  updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const choices = {...this.choices, ...changes};
      await this.entry.write(choices);
      this.applyChoices(choices);
    });
  }

  resetPreferences(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.entry.remove();
      this.applyChoices({});
    });
  }

  private applyChoices(choices: Partial<Preferences>): void {
    const {locale} = this.services;
    const language = locale.findBestLanguage(LANGUAGES) ?? DEFAULT_LANGUAGE;
    const preferences = {...DEFAULT_PREFERENCES, language, ...choices};
    this.choices = choices;
    locale.setRightToLeft(isRightToLeftLanguage(preferences.language));
    this.store.dispatch(preferencesChanged(preferences));
  }
}
