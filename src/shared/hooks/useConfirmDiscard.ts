import {useTranslation} from 'react-i18next';
import {useConfirm} from './useConfirm';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardPrompt.title'),
      message: t('common.discardPrompt.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.discardPrompt.keepEditing'),
      isDestructive: true,
    });
}
