import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useEraseOtherPhones} from '../../shared/hooks/account/useEraseOtherPhones';
import {useSignOut} from '../../shared/hooks/account/useSignOut';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {SettingsRow} from './SettingsRow';

export function AccountActionsCard(): ReactElement {
  const {t} = useTranslation();
  const signOut = useSignOut('signOut');
  const eraseLocalData = useSignOut('erase');
  const eraseOtherPhones = useEraseOtherPhones();

  return (
    <Card title={t('settings.security')}>
      <SettingsRow
        icon={LogOut}
        title={t('settings.signOut.label')}
        onPress={signOut.run}
      />
      <Divider />
      <SettingsRow
        icon={Trash}
        title={t('settings.erase.label')}
        isDestructive
        onPress={eraseLocalData.run}
      />
      <Divider />
      <SettingsRow
        icon={Smartphone}
        title={t('settings.otherPhones.label')}
        subtitle={t('settings.otherPhones.hint')}
        isDestructive
        isLoading={eraseOtherPhones.isRunning}
        onPress={eraseOtherPhones.run}
      />
    </Card>
  );
}
