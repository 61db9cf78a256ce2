import type {SyncApi} from '../api/SyncApi';
import type {RepositoryContext} from '../database/repositories/Repository';
import type {SyncProgress} from './syncState';

/** What every step of a sync depends on. */
export interface SyncContext extends RepositoryContext {
  api: SyncApi;
  reportProgress: (progress: SyncProgress) => void;
}
