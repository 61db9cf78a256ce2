import type {FileSystemAdapter} from '../../../src/services/interfaces';

/** The phone's temporary directory, in memory. */
export class FakeFileSystem implements FileSystemAdapter {
  /** While true, `appendChunk` rejects. */
  isDiskFull = false;
  private readonly files = new Map<string, Uint8Array<ArrayBuffer>>();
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
    const existing = this.files.get(path) ?? new Uint8Array();
    const combined = new Uint8Array(existing.length + bytes.length);
    combined.set(existing);
    combined.set(bytes, existing.length);
    this.files.set(path, combined);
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
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no such file: ${path}`);
    }
    return bytes;
  }

  listPaths(): string[] {
    return [...this.files.keys()];
  }
}
