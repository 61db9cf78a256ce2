import type {FileViewerAdapter} from '../../../src/services/interfaces';
import type {FakeFileSystem} from './FakeFileSystem';

export interface RecordedFile {
  path: string;
  mime: string;
  bytes: Uint8Array;
}

export class FakeFileViewer implements FileViewerAdapter {
  /** While false, no installed app opens the file. */
  canOpenFiles = true;
  readonly openedFiles: RecordedFile[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async openFile(path: string, mime: string): Promise<boolean> {
    if (this.canOpenFiles) {
      this.openedFiles.push({
        path,
        mime,
        bytes: this.fileSystem.readFile(path),
      });
    }
    return this.canOpenFiles;
  }
}
