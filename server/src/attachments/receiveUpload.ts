import {promisify} from 'node:util';
import {MAX_ATTACHMENT_BYTES} from '@chartwren/domain';
import type {Request, Response} from 'express';
import multer, {type StorageEngine} from 'multer';
import {ApiError} from '../errors';
import type {FileStore, TemporaryFile} from './FileStore';

const LIMITS = {
  fileSize: MAX_ATTACHMENT_BYTES,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

/** Allows for the boundaries, part headers and text fields around the file. */
const MAX_BODY_BYTES = MAX_ATTACHMENT_BYTES + 64 * 1024;

function createTooLargeError(): ApiError {
  return new ApiError(
    413,
    'payload_too_large',
    `file exceeds ${MAX_ATTACHMENT_BYTES} bytes`,
  );
}

function toUploadError(error: NodeJS.ErrnoException): Error {
  if (error.code === 'LIMIT_FILE_SIZE') {
    return createTooLargeError();
  }
  // A failed system call, such as a write to a full disk, is not the client's fault.
  return error.syscall
    ? error
    : new ApiError(400, 'invalid_request', `multipart body: ${error.message}`);
}

/**
 * Streams the multipart part named `file` into a temporary file, which the
 * caller must discard, and puts the text parts in `request.body`.
 */
export async function receiveUpload(
  request: Request,
  response: Response,
  fileStore: Pick<FileStore, 'createTemporaryFile'>,
): Promise<TemporaryFile> {
  if (Number(request.get('Content-Length')) > MAX_BODY_BYTES) {
    throw createTooLargeError();
  }
  let pendingFile: Promise<TemporaryFile> | undefined;
  const storage: StorageEngine = {
    _handleFile(_request, {stream}, callback) {
      pendingFile = fileStore.createTemporaryFile(stream);
      pendingFile.then(() => callback(null, {}), callback);
    },
    _removeFile: (_request, _file, callback) => callback(null),
  };
  try {
    await promisify(multer({storage, limits: LIMITS}).single('file'))(
      request,
      response,
    );
  } catch (error) {
    await Promise.allSettled([pendingFile?.then(file => file.discard())]);
    throw toUploadError(error as Error);
  }
  if (!pendingFile) {
    throw new ApiError(400, 'invalid_request', 'file: is missing');
  }
  return pendingFile;
}
