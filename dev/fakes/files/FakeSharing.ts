import type {SharingAdapter} from '../../../src/services/interfaces';
import type {FakeFileSystem} from './FakeFileSystem';
import type {RecordedFile} from './FakeFileViewer';

export class FakeSharing implements SharingAdapter {
  readonly sharedFiles: RecordedFile[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async shareFile(path: string, mime: string): Promise<void> {
    this.sharedFiles.push({path, mime, bytes: this.fileSystem.readFile(path)});
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}
