import {useTranslation} from 'react-i18next';
import type {UploadItem} from '../../../services/database/repositories/AttachmentRepository';
import type {PendingItem} from '../../../services/database/repositories/PendingChangeRepository';
import {useAccount} from '../account/useAccount';
import {useConfirm} from '../useConfirm';

interface SyncActions {
  syncNow(): Promise<void>;
  retryFailedItems(): Promise<void>;
  /** Asks for confirmation first, naming the item by `title`. */
  discardItem(item: PendingItem | UploadItem, title: string): Promise<void>;
  dismissConflict(conflictId: string): Promise<void>;
}

export function useSyncActions(): SyncActions {
  const {t} = useTranslation();
  const {repositories, sync} = useAccount();
  const confirm = useConfirm();

  async function retryFailedItems(): Promise<void> {
    await repositories.pendingChanges.retryFailedChanges();
    await sync.syncNow();
  }

  async function discardItem(
    item: PendingItem | UploadItem,
    title: string,
  ): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.discardPrompt.title'),
      message: t('sync.discardPrompt.message', {item: title}),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await (item.op === 'upload'
        ? repositories.attachments.discardUpload(item.id)
        : repositories.pendingChanges.discardChange(item.id));
    }
  }

  return {
    syncNow: () => sync.syncNow(),
    retryFailedItems,
    discardItem,
    dismissConflict: id => repositories.conflicts.dismissConflict(id),
  };
}
