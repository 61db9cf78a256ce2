import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UsersRound from 'lucide-react-native/icons/users-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/common/AppText';
import {Card} from '../../components/common/Card';
import {Divider} from '../../components/common/Divider';
import {Screen} from '../../components/common/Screen';
import {AccountActionsCard} from '../../components/settings/AccountActionsCard';
import {PreferencesCard} from '../../components/settings/PreferencesCard';
import {ProfileCard} from '../../components/settings/ProfileCard';
import {SettingsRow} from '../../components/settings/SettingsRow';
import type {AppScreenProps} from '../../routes/types';
import {useCurrentMember} from '../../shared/hooks/account/useCurrentMember';
import {useServices} from '../../shared/hooks/useServices';

export function SettingsScreen({
  navigation,
}: AppScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation();
  const {appVersion} = useServices().configuration;
  const isHead = useCurrentMember().role === 'head';
  return (
    <Screen title={t('settings.title')}>
      <ProfileCard />
      <Card>
        <SettingsRow
          icon={Bluetooth}
          title={t('settings.devices')}
          subtitle={t('settings.devicesHint')}
          onPress={() => navigation.navigate('Devices')}
        />
        <Divider />
        <SettingsRow
          icon={RefreshCw}
          title={t('settings.syncStatus')}
          subtitle={t('settings.syncStatusHint')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        {isHead && (
          <>
            <Divider />
            <SettingsRow
              icon={UsersRound}
              title={t('staff.title')}
              subtitle={t('settings.staffHint')}
              onPress={() => navigation.navigate('Staff')}
            />
          </>
        )}
      </Card>
      <PreferencesCard />
      <AccountActionsCard />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('settings.version', {version: appVersion})}
      </AppText>
    </Screen>
  );
}
