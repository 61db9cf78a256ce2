import {useTranslation} from 'react-i18next';
import type {Action} from '../useAction';
import {useConfirm} from '../useConfirm';
import {useRequestAction} from '../useRequestAction';
import {useToast} from '../useToast';
import {useAccount} from './useAccount';

/** Revokes the account's other sessions. `isRunning` excludes the confirmation. */
export function useEraseOtherPhones(): Action<[]> {
  const {t} = useTranslation();
  const {api} = useAccount();
  const confirm = useConfirm();
  const showToast = useToast();

  const request = useRequestAction(async () => {
    await api.account.revokeOtherDevices();
    showToast(t('settings.otherPhones.done'));
  });

  async function confirmAndSendRequest(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.otherPhones.title'),
      message: t('settings.otherPhones.message'),
      confirmLabel: t('settings.otherPhones.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await request.run();
    }
  }

  return {run: confirmAndSendRequest, isRunning: request.isRunning};
}
