import type {PdfAdapter} from '../../../src/services/interfaces';
import type {FakeFileSystem} from './FakeFileSystem';

/** Records each document. The file that it creates contains the HTML. */
export class FakePdf implements PdfAdapter {
  readonly documents: {html: string; fileName: string; path: string}[] = [];

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async createPdf(html: string, fileName: string): Promise<string> {
    const path = await this.fileSystem.createFile(
      fileName,
      new TextEncoder().encode(html),
    );
    this.documents.push({html, fileName, path});
    return path;
  }
}
