import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '../../shared/hooks/account/useAccount';
import {useRequestAction} from '../../shared/hooks/account/useRequestAction';
import {useSignOut} from '../../shared/hooks/account/useSignOut';
import {useConfirm} from '../../shared/hooks/useConfirm';
import {useToast} from '../../shared/hooks/useToast';
import {Card} from '../common/Card';
import {Divider} from '../common/Divider';
import {SettingsRow} from './SettingsRow';

export function AccountActionsCard(): ReactElement {
  const {t} = useTranslation();
  const {api} = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();
  const signOut = useSignOut('signOut');
  const eraseLocalData = useSignOut('erase');
  const eraseOtherPhones = useRequestAction(async () => {
    await api.account.revokeOtherDevices();
    showToast(t('settings.otherPhones.done'));
  });

  async function confirmEraseOtherPhones(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.otherPhones.title'),
      message: t('settings.otherPhones.message'),
      confirmLabel: t('settings.otherPhones.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await eraseOtherPhones.run();
    }
  }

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
        onPress={confirmEraseOtherPhones}
      />
    </Card>
  );
}
