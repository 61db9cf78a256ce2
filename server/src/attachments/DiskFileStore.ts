import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {DAY_MS} from '@chartwren/domain';
import {
  flushToDisk,
  PRIVATE_DIRECTORY_OPTIONS,
  PRIVATE_FILE_MODE,
} from '../fileSystem';
import type {FileStore, TemporaryFile} from './FileStore';

/** A younger temporary file may be another server process's open upload. */
const ABANDONED_FILE_AGE_MS = DAY_MS;

function ignoreErrorCode(code: string): (error: NodeJS.ErrnoException) => void {
  return error => {
    if (error.code !== code) {
      throw error;
    }
  };
}

/** Stores files in a directory that several server processes can share. */
export class DiskFileStore implements FileStore {
  private readonly directory: string;
  private readonly temporaryDirectory: string;

  constructor(directory: string) {
    this.directory = directory;
    this.temporaryDirectory = path.join(directory, 'temporary');
  }

  /** Creates the directory if it is missing. Rejects if it is not writable. */
  async prepareDirectory(): Promise<void> {
    await fs.mkdir(this.temporaryDirectory, PRIVATE_DIRECTORY_OPTIONS);
    await fs.access(this.directory, fs.constants.W_OK);
  }

  async createTemporaryFile(content: Readable): Promise<TemporaryFile> {
    const temporaryPath = path.join(this.temporaryDirectory, randomUUID());
    const discard = (): Promise<void> => fs.rm(temporaryPath, {force: true});
    try {
      await this.prepareDirectory();
      // Destroying the stream would make a write error look like the sender's.
      const chunks = content.iterator({destroyOnReturn: false});
      await fs.writeFile(temporaryPath, chunks, {mode: PRIVATE_FILE_MODE});
      return {
        sizeBytes: (await fs.stat(temporaryPath)).size,
        persist: storagePath => this.persistFile(temporaryPath, storagePath),
        discard,
      };
    } catch (error) {
      await discard();
      throw error;
    }
  }

  async openFile(storagePath: string): Promise<Readable> {
    const handle = await fs.open(path.join(this.directory, storagePath));
    return handle.createReadStream();
  }

  async getFileSize(storagePath: string): Promise<number | null> {
    const stats = await fs
      .stat(path.join(this.directory, storagePath))
      .catch(ignoreErrorCode('ENOENT'));
    return stats ? stats.size : null;
  }

  /** Deletes the temporary files that a killed process left behind. */
  async deleteAbandonedFiles(nowMs: number): Promise<void> {
    for (const name of await fs.readdir(this.temporaryDirectory)) {
      const filePath = path.join(this.temporaryDirectory, name);
      const stats = await fs.stat(filePath).catch(ignoreErrorCode('ENOENT'));
      if (stats && nowMs - stats.mtimeMs > ABANDONED_FILE_AGE_MS) {
        await fs.rm(filePath, {force: true});
      }
    }
  }

  private async persistFile(
    temporaryPath: string,
    storagePath: string,
  ): Promise<void> {
    const filePath = path.join(this.directory, storagePath);
    await flushToDisk(temporaryPath);
    await fs.mkdir(path.dirname(filePath), PRIVATE_DIRECTORY_OPTIONS);
    // Unlike rename, link never replaces a file, so the first upload wins a race.
    await fs.link(temporaryPath, filePath).catch(ignoreErrorCode('EEXIST'));
    await flushToDisk(path.dirname(filePath));
    await flushToDisk(this.directory);
  }
}
