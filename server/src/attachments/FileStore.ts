import type {Readable} from 'node:stream';

/** Received bytes that are not yet stored under a path. */
export interface TemporaryFile {
  sizeBytes: number;
  /** Resolves once the bytes are durable at `storagePath`. An existing file stays. */
  persist(storagePath: string): Promise<void>;
  /** Deletes the temporary copy, whether or not it was persisted. */
  discard(): Promise<void>;
}

export interface FileStore {
  /** Reads `content` to its end. Leaves nothing behind if the stream fails. */
  createTemporaryFile(content: Readable): Promise<TemporaryFile>;
  openFile(storagePath: string): Promise<Readable>;
  /** Returns the size in bytes, or null if there is no file at `storagePath`. */
  getFileSize(storagePath: string): Promise<number | null>;
}
