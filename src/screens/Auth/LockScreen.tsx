import LockOpen from 'lucide-react-native/icons/lock-open';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {BrandScreen} from '../../components/auth/BrandScreen';
import {StatusMessage} from '../../components/auth/StatusMessage';
import {Button} from '../../components/common/Button';
import {Notice} from '../../components/common/Notice';
import {useSignOut} from '../../shared/hooks/account/useSignOut';
import {useUnlock} from '../../shared/hooks/account/useUnlock';
import {useAction} from '../../shared/hooks/useAction';
import {useBackButton} from '../../shared/hooks/useBackButton';
import {useServices} from '../../shared/hooks/useServices';
import {useAppSelector} from '../../shared/redux/hooks';

export function LockScreen(): ReactElement {
  const {t} = useTranslation();
  const status = useAppSelector(state => state.lock.status);
  const requestUnlock = useUnlock();

  // Neither the keyboard nor the Back button may reach the hidden screens.
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(() => undefined);

  if (status === 'passcode_required') {
    return <PasscodeRequest onPasscodeSet={requestUnlock} />;
  }
  return (
    <BrandScreen>
      <StatusMessage
        title={t('auth.lock.title')}
        message={t('auth.lock.message')}
      />
      {status === 'authentication_failed' && (
        <Notice tone="danger" message={t('auth.lock.failed')} />
      )}
      <Button
        icon={LockOpen}
        label={t('auth.lock.unlock')}
        onPress={requestUnlock}
      />
    </BrandScreen>
  );
}

function PasscodeRequest({
  onPasscodeSet,
}: {
  onPasscodeSet: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useServices();
  const openSettings = useAction(() => permissions.openSettings('security'));
  const signOut = useSignOut('signOut');
  return (
    <BrandScreen
      footer={
        <Button
          variant="link"
          label={t('settings.signOut.label')}
          onPress={signOut.run}
        />
      }>
      <StatusMessage
        title={t('auth.lock.passcodeTitle')}
        message={t('auth.lock.passcodeMessage')}
      />
      <Button label={t('common.openSettings')} onPress={openSettings.run} />
      <Button
        variant="secondary"
        label={t('auth.lock.passcodeDone')}
        onPress={onPasscodeSet}
      />
    </BrandScreen>
  );
}
