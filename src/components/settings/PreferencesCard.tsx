import {
  GLUCOSE_UNITS,
  isRightToLeftLanguage,
  LANGUAGES,
} from '@chartwren/domain';
import Droplet from 'lucide-react-native/icons/droplet';
import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreferences} from '../../shared/hooks/account/usePreferences';
import {useRuntime} from '../../shared/hooks/account/useRuntime';
import {useErrorToast} from '../../shared/hooks/useErrorToast';
import {useIsRightToLeft} from '../../shared/hooks/useIsRightToLeft';
import {
  LOCK_TIMEOUT_CHOICES_MINUTES,
  type Preferences,
} from '../../shared/redux/preferencesSlice';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {Notice} from '../common/Notice';
import {ChoiceRow} from './ChoiceRow';

export function PreferencesCard(): ReactElement {
  const {t} = useTranslation();
  const {preferences} = useRuntime();
  const {language, lockTimeoutMinutes, glucoseUnit} = usePreferences();
  const showError = useErrorToast();
  const needsRestart = useIsRightToLeft() !== isRightToLeftLanguage(language);

  function savePreferences(changes: Partial<Preferences>): void {
    preferences.updatePreferences(changes).catch(showError);
  }

  return (
    <Card title={t('settings.preferences')}>
      <ChoiceRow
        icon={Languages}
        title={t('settings.language')}
        choices={LANGUAGES}
        value={language}
        formatChoice={choice => t(`settings.languages.${choice}`)}
        onChange={choice => savePreferences({language: choice})}
      />
      {needsRestart && <Notice message={t('settings.directionNotice')} />}
      <Divider />
      <ChoiceRow<number>
        icon={Lock}
        title={t('settings.lockTimeout')}
        choices={LOCK_TIMEOUT_CHOICES_MINUTES}
        value={lockTimeoutMinutes}
        formatChoice={count => t('settings.lockAfter', {count})}
        onChange={choice => savePreferences({lockTimeoutMinutes: choice})}
      />
      <Divider />
      <ChoiceRow
        icon={Droplet}
        title={t('settings.glucoseUnit')}
        choices={GLUCOSE_UNITS}
        value={glucoseUnit}
        formatChoice={String}
        onChange={choice => savePreferences({glucoseUnit: choice})}
      />
    </Card>
  );
}
