import type {AttachmentApi} from '../api/AttachmentApi';
import type {Database} from '../database/Database';
import type {AppServices} from '../interfaces';
import type {ChunkStore} from './ChunkStore';
import type {TransferProgress} from './TransferProgress';

type FileDependencies = Pick<
  AppServices,
  'clock' | 'network' | 'appState' | 'files'
>;

/** What uploads, downloads and the cache depend on. */
export interface FileContext {
  services: FileDependencies;
  database: Database;
  clinicId: string;
  api: AttachmentApi;
  store: ChunkStore;
  progress: TransferProgress;
}
