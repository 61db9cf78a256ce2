import type {SyncedTable} from '@chartwren/domain';

/** The tables that exist only on the phone. */
type LocalTable =
  | 'pending_changes'
  | 'conflicts'
  | 'sync_checkpoint'
  | 'downloaded_days'
  | 'downloaded_charts'
  | 'settings'
  | 'typed_texts'
  | 'file_chunks'
  | 'local_files'
  | 'devices'
  | 'readings';

export type TableName = SyncedTable | LocalTable;
