import {WRITABLE_TABLES} from '@chartwren/domain';
import type {UseQueryResult} from '@tanstack/react-query';
import type {UploadItem} from '../../../services/database/repositories/AttachmentRepository';
import type {ConflictItem} from '../../../services/database/repositories/ConflictRepository';
import type {PendingItem} from '../../../services/database/repositories/PendingChangeRepository';
import {useAccount} from '../account/useAccount';
import {useLocalQuery} from '../useLocalQuery';

export type SyncItem = PendingItem | UploadItem | ConflictItem;

interface SyncSection {
  key: 'failed' | 'conflicts' | 'pending';
  data: SyncItem[];
}

/** Reads the non-empty sections of Sync status, the most urgent first. */
export function useSyncSections(): UseQueryResult<SyncSection[]> {
  const {pendingChanges, attachments, conflicts} = useAccount().repositories;
  return useLocalQuery({
    queryKey: ['sync', 'sections'],
    tables: ['pending_changes', 'local_files', 'conflicts', ...WRITABLE_TABLES],
    queryFn: async () => {
      const changes = [
        ...(await pendingChanges.listItems()),
        ...(await attachments.listUploadItems()),
      ];
      const sections: SyncSection[] = [
        {
          key: 'failed',
          data: changes.filter(({status}) => status !== 'pending'),
        },
        {key: 'conflicts', data: await conflicts.listItems()},
        {
          key: 'pending',
          data: changes.filter(({status}) => status === 'pending'),
        },
      ];
      return sections.filter(section => section.data.length > 0);
    },
  });
}
