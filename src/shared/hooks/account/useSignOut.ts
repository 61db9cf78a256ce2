import {useTranslation} from 'react-i18next';
import {useAction, type Action} from '../useAction';
import {useConfirm} from '../useConfirm';
import {useFormatter} from '../useFormatter';
import {useAccount} from './useAccount';
import {useRuntime} from './useRuntime';

/**
 * Signs out after a confirmation that names what would be lost. The `erase`
 * variant also resets the phone's preferences.
 */
export function useSignOut(variant: 'signOut' | 'erase'): Action<[]> {
  const {t} = useTranslation();
  const {formatList} = useFormatter();
  const confirm = useConfirm();
  const {auth, preferences} = useRuntime();
  const {repositories, sync} = useAccount();

  /** Returns null if everything has been uploaded. */
  async function buildLossWarning(): Promise<string | null> {
    const readings = await repositories.readings.listUnassigned();
    const {pendingCount, uploadCount} = sync.getState();
    const counts = [
      {key: 'changes', count: pendingCount - uploadCount},
      {key: 'uploads', count: uploadCount},
      {key: 'readings', count: readings.length},
    ] as const;
    const items = counts
      .filter(({count}) => count > 0)
      .map(({key, count}) => t(`settings.loss.${key}`, {count}));
    if (items.length === 0) {
      return null;
    }
    const warning = t('settings.loss.warning', {items: formatList(items)});
    return readings.length > 0
      ? `${warning} ${t('settings.loss.readingsHint')}`
      : warning;
  }

  return useAction(async () => {
    const lossWarning = await buildLossWarning();
    const isConfirmed = await confirm({
      title: t(`settings.${variant}.title`),
      message: lossWarning ?? t(`settings.${variant}.message`),
      confirmLabel: t(
        `settings.${variant}.${lossWarning ? 'confirmLoss' : 'label'}`,
      ),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    await auth.signOut();
    if (variant === 'erase') {
      await preferences.resetPreferences();
    }
  });
}
