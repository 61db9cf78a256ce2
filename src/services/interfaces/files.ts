/** A picker's temporary plaintext copy. Every `path` is absolute, not a URI. */
export interface PickedFile {
  path: string;
  name: string | null;
  mime: string | null;
}

export type FileSource = 'camera' | 'photos' | 'documents';

export interface FilePickerAdapter {
  /** Resolves null if the user cancels. Can reject with `FileSizeError`. */
  pickFile(source: FileSource): Promise<PickedFile | null>;
}

export interface FileSystemAdapter {
  /** Returns an unused path in the temporary directory that ends in `fileName`. */
  createTemporaryPath(fileName: string): Promise<string>;
  getSize(path: string): Promise<number>;
  /** Reads up to `length` bytes from `offset`. */
  readChunk(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Appends `bytes` to `path`, creating the file if it is missing. */
  appendChunk(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves without effect if `path` is missing. */
  deleteFile(path: string): Promise<void>;
  /** Deletes every temporary file, including those that libraries left behind. */
  clearTemporaryFiles(): Promise<void>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  onProgress: (transferredBytes: number) => void;
  signal: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** Text parts, sent before the part named `file`. */
  fields: Record<string, string>;
}

export interface TransferResponse {
  status: number;
  /** The response text. Empty for a successful download. */
  body: string;
}

/** Resolves for every HTTP status. Rejects on a network failure or an abort. */
export interface FileTransferAdapter {
  upload(request: UploadRequest): Promise<TransferResponse>;
  download(request: TransferRequest): Promise<TransferResponse>;
}

export interface FileViewerAdapter {
  /** Resolves when the system viewer opens, or false if no app opens `mime`. */
  openFile(path: string, mime: string): Promise<boolean>;
}

export interface PdfAdapter {
  /** Renders `html` to a temporary A4 PDF and returns its path. */
  createPdf(html: string, fileName: string): Promise<string>;
}

export interface SharingAdapter {
  shareFile(path: string, mime: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface FileServices {
  picker: FilePickerAdapter;
  system: FileSystemAdapter;
  transfer: FileTransferAdapter;
  viewer: FileViewerAdapter;
  pdf: PdfAdapter;
  sharing: SharingAdapter;
}
