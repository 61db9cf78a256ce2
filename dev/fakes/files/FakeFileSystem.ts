import type {FileSystemAdapter} from '../../../src/services/interfaces';

function joinChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(
    chunks.reduce((sum, chunk) => sum + chunk.length, 0),
  );
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The phone's temporary directory, in memory. */
export class FakeFileSystem implements FileSystemAdapter {
  /** While true, `appendChunk` rejects. */
  isDiskFull = false;
  /** A file's chunks are joined when it is read, so an append copies only its own bytes. */
  private readonly files = new Map<string, Uint8Array<ArrayBuffer>[]>();
  private pathCount = 0;

  async createTemporaryPath(fileName: string): Promise<string> {
    this.pathCount += 1;
    return `/temporary/${this.pathCount}/${fileName}`;
  }

  async getSize(path: string): Promise<number> {
    return this.readFile(path).length;
  }

  async readChunk(
    path: string,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    return this.readFile(path).slice(offset, offset + length);
  }

  async appendChunk(path: string, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) {
      throw new Error(`ENOSPC: no space left on device: ${path}`);
    }
    this.files.set(path, [
      ...(this.files.get(path) ?? []),
      new Uint8Array(bytes),
    ]);
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }

  async clearTemporaryFiles(): Promise<void> {
    this.files.clear();
  }

  /** Writes `bytes` to a new temporary file and returns its path. */
  async createFile(fileName: string, bytes: Uint8Array): Promise<string> {
    const path = await this.createTemporaryPath(fileName);
    await this.appendChunk(path, bytes);
    return path;
  }

  readFile(path: string): Uint8Array<ArrayBuffer> {
    const chunks = this.files.get(path);
    if (!chunks) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    const bytes = chunks.length === 1 ? chunks[0] : joinChunks(chunks);
    this.files.set(path, [bytes]);
    return bytes;
  }

  listPaths(): string[] {
    return [...this.files.keys()];
  }
}
