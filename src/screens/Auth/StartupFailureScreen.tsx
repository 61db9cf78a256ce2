import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BrandScreen} from '../../components/auth/BrandScreen';
import {StatusMessage} from '../../components/auth/StatusMessage';
import {Button} from '../../components/common/Button';
import type {StartupFailure} from '../../services/account/StartupError';
import {useRuntime} from '../../shared/hooks/account/useRuntime';
import {useAction} from '../../shared/hooks/useAction';
import {useConfirm} from '../../shared/hooks/useConfirm';

const ERASABLE_FAILURES: StartupFailure[] = [
  'key_unavailable',
  'key_missing',
  'database_unreadable',
];

type Props = {failure: StartupFailure};

export function StartupFailureScreen({failure}: Props): ReactElement {
  const {t} = useTranslation();
  const {auth, sessions, preferences} = useRuntime();
  const confirm = useConfirm();
  // A failure may be temporary, so nothing is discarded before one retry.
  const [isPersistent, setIsPersistent] = useState(failure === 'key_missing');

  const retry = useAction(async () => {
    await preferences.loadPreferences();
    await sessions.restoreSession();
    setIsPersistent(true);
  });
  const discardSession = useAction(() => auth.discardUnreadableSession());
  const erase = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('settings.erase.title'),
      message: t('auth.startup.eraseWarning'),
      confirmLabel: t('settings.erase.label'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await auth.signOut();
    }
  });

  return (
    <BrandScreen>
      <StatusMessage
        title={t(`auth.startup.${failure}.title`)}
        message={t(`auth.startup.${failure}.message`)}
      />
      {failure !== 'database_too_new' && (
        <Button
          label={t('common.retry')}
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      )}
      {isPersistent && failure === 'storage_unavailable' && (
        <Button
          variant="secondary"
          label={t('auth.startup.signInAgain')}
          onPress={discardSession.run}
        />
      )}
      {isPersistent && ERASABLE_FAILURES.includes(failure) && (
        <Button
          variant="danger"
          label={t('settings.erase.label')}
          onPress={erase.run}
        />
      )}
    </BrandScreen>
  );
}
