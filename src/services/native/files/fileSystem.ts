import {fromByteArray, toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';
import type {FileSystemAdapter} from '../../interfaces';

const {fs} = BlobUtil;

/** A file name holds 255 bytes, and a code point takes up to 4. */
const MAX_FILE_NAME_CODE_POINTS = 63;

const UNSAFE_FILE_NAME_PATTERN = /^\.|[/\\:*?"<>|\p{Cc}]/gu;

/** Keeps the end of a long `fileName`, because viewers need the extension. */
function sanitizeFileName(fileName: string): string {
  return Array.from(fileName)
    .slice(-MAX_FILE_NAME_CODE_POINTS)
    .join('')
    .replace(UNSAFE_FILE_NAME_PATTERN, '_');
}

/** Uses the cache directory, which both Android's viewer and its share sheet can read. */
export async function createTemporaryPath(fileName: string): Promise<string> {
  const directory = `${fs.dirs.CacheDir}/${generateUuid()}`;
  await fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(fileName)}`;
}

export async function deleteFile(path: string): Promise<void> {
  // Android rejects the removal of a missing file.
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Calls `operation` with an unused path, and deletes the file afterwards. */
export async function withTemporaryFile<Result>(
  operation: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = `${fs.dirs.CacheDir}/${generateUuid()}`;
  try {
    return await operation(path);
  } finally {
    await deleteFile(path);
  }
}

async function getSize(path: string): Promise<number> {
  const {size} = await fs.stat(path);
  return size;
}

/** blob-util reads only whole files, so the range is first copied to its own file. */
async function readChunk(
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const byteCount = Math.min(length, (await getSize(path)) - offset);
  if (byteCount <= 0) {
    return new Uint8Array();
  }
  const bytes = await withTemporaryFile(async chunkPath => {
    await fs.slice(path, chunkPath, offset, offset + byteCount);
    return toByteArray(await fs.readFile(chunkPath, 'base64'));
  });
  // On iOS `slice` ignores write errors, such as a full disk.
  if (bytes.length !== byteCount) {
    throw new Error(
      `Read ${bytes.length} of ${byteCount} bytes at offset ${offset}`,
    );
  }
  return bytes;
}

async function appendChunk(path: string, bytes: Uint8Array): Promise<void> {
  await fs.appendFile(path, fromByteArray(bytes), 'base64');
}

/** On iOS the pickers and the PDF library also write to tmp, which blob-util does not name. */
function getTemporaryDirectories(): string[] {
  const {CacheDir, LibraryDir} = fs.dirs;
  return Platform.OS === 'ios'
    ? [CacheDir, `${LibraryDir}/../tmp`]
    : [CacheDir];
}

async function emptyDirectory(directory: string): Promise<void> {
  const names = (await fs.exists(directory)) ? await fs.ls(directory) : [];
  // The system keeps entries here that the app may not delete. They hold no
  // clinic data, and must not make an account's erasure fail.
  await Promise.allSettled(
    names.map(name => fs.unlink(`${directory}/${name}`)),
  );
}

async function clearTemporaryFiles(): Promise<void> {
  await Promise.all(getTemporaryDirectories().map(emptyDirectory));
}

export const fileSystem: FileSystemAdapter = {
  createTemporaryPath,
  getSize,
  readChunk,
  appendChunk,
  deleteFile,
  clearTemporaryFiles,
};
