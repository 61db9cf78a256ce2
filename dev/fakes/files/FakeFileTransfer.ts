import axios, {type AxiosInstance} from 'axios';
import type {
  FileTransferAdapter,
  NetworkAdapter,
  TransferRequest,
  TransferResponse,
  UploadRequest,
} from '../../../src/services/interfaces';
import type {FakeFileSystem} from './FakeFileSystem';

/** Sends through `network`, so airplane mode and interceptors apply to files too. */
export class FakeFileTransfer implements FileTransferAdapter {
  private readonly client: AxiosInstance;

  constructor(
    private readonly fileSystem: FakeFileSystem,
    network: NetworkAdapter,
  ) {
    this.client = axios.create({
      adapter: network.httpAdapter,
      validateStatus: () => true,
    });
  }

  async upload(request: UploadRequest): Promise<TransferResponse> {
    const {url, headers, path, fields, signal, onProgress} = request;
    const bytes = this.fileSystem.readFile(path);
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([bytes]), 'upload');
    const {status, data} = await this.client.post<string>(url, form, {
      headers,
      signal,
      responseType: 'text',
    });
    onProgress(bytes.length);
    return {status, body: data};
  }

  async download(request: TransferRequest): Promise<TransferResponse> {
    const {url, headers, path, signal, onProgress} = request;
    const {status, data} = await this.client.get<ArrayBuffer>(url, {
      headers,
      signal,
      responseType: 'arraybuffer',
    });
    const bytes = new Uint8Array(data);
    if (status !== 200) {
      return {status, body: new TextDecoder().decode(bytes)};
    }
    await this.fileSystem.deleteFile(path);
    await this.fileSystem.appendChunk(path, bytes);
    onProgress(bytes.length);
    return {status, body: ''};
  }
}
