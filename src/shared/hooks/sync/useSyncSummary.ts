import {useAppSelector} from '../../redux/hooks';
import {useReplacedTexts} from '../visit/useReplacedTexts';

export type SyncSummary =
  | 'needs_review'
  | 'offline'
  | 'interrupted'
  | 'downloading'
  | 'pending'
  | 'synced';

/** Returns the most important fact about the sync state. */
export function useSyncSummary(): SyncSummary {
  const replacedTextCount = useReplacedTexts().data?.length ?? 0;
  return useAppSelector(({sync}) => {
    if (sync.failedCount + sync.conflictCount + replacedTextCount > 0) {
      return 'needs_review';
    }
    if (!sync.isOnline) {
      return 'offline';
    }
    if (sync.failure) {
      return 'interrupted';
    }
    if (sync.lastSyncedAt === null || sync.progress) {
      return 'downloading';
    }
    return sync.pendingCount > 0 ? 'pending' : 'synced';
  });
}
