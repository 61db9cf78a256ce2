import {createWriteStream} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {
  flushToDisk,
  PRIVATE_DIRECTORY_OPTIONS,
  PRIVATE_FILE_MODE,
} from '../fileSystem';
import type {Batches} from './batches';

const STAGING_DIRECTORY_NAME = 'incomplete';
const MANIFEST_FILE_NAME = 'manifest.json';
const WRITE_BUFFER_BYTES = 1024 * 1024;

type Chunks = Iterable<string> | AsyncIterable<string | Buffer>;

/**
 * Keeps an export's files in a subdirectory until all are written. A sibling
 * could not be renamed into place when the output directory is a mount point.
 */
export class ExportDirectory {
  private readonly outputDirectory: string;
  private readonly stagingDirectory: string;

  constructor(outputDirectory: string) {
    this.outputDirectory = outputDirectory;
    this.stagingDirectory = path.join(outputDirectory, STAGING_DIRECTORY_NAME);
  }

  /** Rejects unless the output directory is new or empty. */
  async create(): Promise<void> {
    await fs.mkdir(this.outputDirectory, PRIVATE_DIRECTORY_OPTIONS);
    if ((await fs.readdir(this.outputDirectory)).length > 0) {
      throw new Error(`output directory ${this.outputDirectory} is not empty`);
    }
    // Not recursive, so that the second of two concurrent exports fails here.
    await fs.mkdir(this.stagingDirectory, PRIVATE_DIRECTORY_OPTIONS.mode);
  }

  async writeFile(relativePath: string, chunks: Chunks): Promise<void> {
    const filePath = path.join(this.stagingDirectory, relativePath);
    await fs.mkdir(path.dirname(filePath), PRIVATE_DIRECTORY_OPTIONS);
    await pipeline(
      chunks,
      createWriteStream(filePath, {
        mode: PRIVATE_FILE_MODE,
        highWaterMark: WRITE_BUFFER_BYTES,
        flush: true,
      }),
    );
  }

  /** Writes one line of JSON per value, and returns the line count. */
  async writeJsonLines(
    relativePath: string,
    batches: Batches<object>,
  ): Promise<number> {
    let lineCount = 0;
    async function* generateLines(): AsyncIterable<string> {
      for await (const values of batches) {
        lineCount += values.length;
        yield values.map(value => `${JSON.stringify(value)}\n`).join('');
      }
    }
    await this.writeFile(relativePath, generateLines());
    return lineCount;
  }

  /** Moves the files into the output directory, and `manifest` last. */
  async commit(manifest: object): Promise<void> {
    const names = await fs.readdir(this.stagingDirectory);
    await this.writeFile(MANIFEST_FILE_NAME, [
      `${JSON.stringify(manifest, null, 2)}\n`,
    ]);
    for (const name of [...names, MANIFEST_FILE_NAME]) {
      await fs.rename(
        path.join(this.stagingDirectory, name),
        path.join(this.outputDirectory, name),
      );
    }
    await fs.rmdir(this.stagingDirectory);
    await flushToDisk(this.outputDirectory);
  }

  discard(): Promise<void> {
    return fs.rm(this.stagingDirectory, {recursive: true, force: true});
  }
}
