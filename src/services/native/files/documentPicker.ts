import {MAX_ATTACHMENT_BYTES} from '@chartwren/domain';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import {FileSizeError} from '../../files/fileErrors';
import type {PickedFile} from '../../interfaces';
import {fromFileUri} from './fileUri';

/** Android's `uri` is a content:// URI, and iOS soon deletes the file at its own. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    // Each copy gets a new directory, so a constant name is unique.
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  return fromFileUri(copy.localUri);
}

export async function pickDocument(): Promise<PickedFile | null> {
  try {
    const [{uri, name, type, size}] = await pick();
    // Copying a long video first would take minutes, and could fill the disk.
    if (size !== null && size > MAX_ATTACHMENT_BYTES) {
      throw new FileSizeError(size);
    }
    return {path: await copyToCache(uri), name, mime: type};
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}
