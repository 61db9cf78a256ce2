import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../useServices';
import {useRuntime} from './useRuntime';

/**
 * Opens the phone's unlock prompt once, as soon as the app is active. Returns a
 * function that opens it again.
 */
export function useUnlock(): () => void {
  const {t} = useTranslation();
  const {appState} = useServices();
  const {appLock} = useRuntime();

  function requestUnlock(): void {
    appLock.requestUnlock({
      message: t('auth.lock.prompt'),
      cancelLabel: t('common.cancel'),
      passcodeLabel: t('auth.lock.usePasscode'),
    });
  }

  const requestFirstUnlock = useEffectEvent(requestUnlock);

  useEffect(() => {
    if (appState.getStatus() === 'active') {
      requestFirstUnlock();
      return;
    }
    const unsubscribe = appState.subscribe(status => {
      if (status === 'active') {
        unsubscribe();
        requestFirstUnlock();
      }
    });
    return unsubscribe;
  }, [appState]);

  return requestUnlock;
}
