import {fromByteArray} from 'base64-js';
import type {Database} from '../database/Database';
import {
  deleteIncompleteFile,
  getChunk,
  insertChunk,
} from '../database/files/fileChunks';
import type {FileReference} from '../database/files/localFiles';
import type {FileSystemAdapter} from '../interfaces';

/** A multiple of 3, so that the base64 of consecutive chunks can be joined. */
export const CHUNK_BYTES = 192 * 1024;

/** Copies bytes between plaintext files and the encrypted database, a chunk at a time. */
export class ChunkStore {
  constructor(
    private readonly database: Database,
    private readonly system: FileSystemAdapter,
  ) {}

  /**
   * Stores the bytes of `path`, then calls `commit`, which must insert the file's
   * `local_files` row. Until it has, the chunks count as an incomplete file.
   */
  async importFile<Result>(
    file: FileReference,
    path: string,
    commit: () => Promise<Result>,
  ): Promise<Result> {
    try {
      for (let offset = 0; offset < file.size_bytes; offset += CHUNK_BYTES) {
        const length = Math.min(CHUNK_BYTES, file.size_bytes - offset);
        const bytes = await this.system.readChunk(path, offset, length);
        assertByteCount(bytes.length, length);
        await insertChunk(this.database, file.id, offset, bytes);
      }
      return await commit();
    } catch (error) {
      // If this fails too, the next app start deletes the chunks.
      await deleteIncompleteFile(this.database, file.id).catch(() => undefined);
      throw error;
    }
  }

  async exportFile(file: FileReference, path: string): Promise<void> {
    await this.readChunks(file, bytes => this.system.appendChunk(path, bytes));
    // The system can empty its temporary directory between two chunks.
    assertByteCount(await this.system.getSize(path), file.size_bytes);
  }

  async readBase64(file: FileReference): Promise<string> {
    const parts: string[] = [];
    await this.readChunks(file, bytes => {
      parts.push(fromByteArray(bytes));
    });
    return parts.join('');
  }

  private async readChunks(
    file: FileReference,
    onChunk: (bytes: Uint8Array) => void | Promise<void>,
  ): Promise<void> {
    let offset = 0;
    while (offset < file.size_bytes) {
      const bytes = await getChunk(this.database, file.id, offset);
      await onChunk(bytes);
      offset += bytes.length;
    }
  }
}

function assertByteCount(actual: number, expected: number): void {
  if (actual !== expected) {
    throw new Error(`Copied ${actual} bytes, expected ${expected}`);
  }
}
