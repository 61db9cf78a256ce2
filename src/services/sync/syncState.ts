import type {Timestamp} from '@chartwren/domain';

export type SyncFailure =
  | 'unreachable'
  | 'timeout'
  | 'invalid_reply'
  | 'server_error'
  | 'storage_full'
  | 'unexpected';

export type SyncProgress =
  | {phase: 'rows'; completedCount: number}
  | {phase: 'charts'; completedCount: number; totalCount: number};

export interface SyncState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Set while a download takes more than one request. */
  progress: SyncProgress | null;
  /** Why the last sync stopped, or null if it finished. */
  failure: SyncFailure | null;
  /** The server time of the last successful pull. */
  lastSyncedAt: Timestamp | null;
  /** Server time minus phone time. */
  clockOffsetMs: number;
  /** The changes and files that the server does not have, failed ones included. */
  pendingCount: number;
  /** The files among `pendingCount`. A file and its new row count as one. */
  uploadCount: number;
  failedCount: number;
  conflictCount: number;
}

export const INITIAL_SYNC_STATE: SyncState = {
  isOnline: true,
  isSyncing: false,
  progress: null,
  failure: null,
  lastSyncedAt: null,
  clockOffsetMs: 0,
  pendingCount: 0,
  uploadCount: 0,
  failedCount: 0,
  conflictCount: 0,
};
