import type {
  FilePickerAdapter,
  FileSource,
  PickedFile,
} from '../../../src/services/interfaces';
import type {FakeFileSystem} from './FakeFileSystem';

export interface PickerFile extends Omit<PickedFile, 'path'> {
  bytes: Uint8Array;
}

/** Returns the queued results in order. With none queued, the user cancels. */
export class FakeFilePicker implements FilePickerAdapter {
  readonly requestedSources: FileSource[] = [];
  private readonly results: (PickerFile | Error)[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  enqueueResult(result: PickerFile | Error): void {
    this.results.push(result);
  }

  async pickFile(source: FileSource): Promise<PickedFile | null> {
    this.requestedSources.push(source);
    const result = this.results.shift();
    if (!result) {
      return null;
    }
    if (result instanceof Error) {
      throw result;
    }
    const path = await this.fileSystem.createFile('picked', result.bytes);
    return {path, name: result.name, mime: result.mime};
  }
}
