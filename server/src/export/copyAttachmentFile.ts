import {createHash, type Hash} from 'node:crypto';
import type {Attachment} from '@chartwren/domain';
import type {FileStore} from '../attachments/FileStore';
import type {ExportDirectory} from './ExportDirectory';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

export type FileCopy =
  | {state: 'copied'; relativePath: string; sha1Base64: string}
  | {state: 'not_uploaded' | 'missing'};

export interface FileCopyOptions {
  fileStore: FileStore;
  directory: ExportDirectory;
  /** Whether to go on when `fileStore` has lost an uploaded file. */
  allowMissingFiles?: boolean;
}

/** Uses only a plain extension of `file_name`, so the path is safe as a path and as a URL. */
function getRelativePath({id, file_name}: Attachment): string {
  const extension = EXTENSION_PATTERN.exec(file_name.trim())?.[0] ?? '';
  return `files/${id}${extension}`;
}

async function* readAndHashFile(
  fileStore: FileStore,
  storagePath: string,
  hash: Hash,
): AsyncIterable<Buffer> {
  for await (const chunk of await fileStore.openFile(storagePath)) {
    hash.update(chunk);
    yield chunk;
  }
}

export async function copyAttachmentFile(
  attachment: Attachment,
  {fileStore, directory, allowMissingFiles}: FileCopyOptions,
): Promise<FileCopy> {
  const {storage_path: storagePath, size_bytes: sizeBytes} = attachment;
  if (storagePath === null) {
    return {state: 'not_uploaded'};
  }
  if ((await fileStore.getFileSize(storagePath)) !== sizeBytes) {
    if (allowMissingFiles) {
      return {state: 'missing'};
    }
    throw new Error(
      `ATTACHMENT_DIRECTORY has no file ${storagePath} of ${sizeBytes} bytes. Restore it, or pass --allow-missing-files.`,
    );
  }
  const relativePath = getRelativePath(attachment);
  // FHIR R4 defines Attachment.hash as SHA-1.
  const hash = createHash('sha1');
  await directory.writeFile(
    relativePath,
    readAndHashFile(fileStore, storagePath, hash),
  );
  return {state: 'copied', relativePath, sha1Base64: hash.digest('base64')};
}
