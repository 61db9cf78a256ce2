import {readFile, stat} from 'node:fs/promises';
import {ImportError} from './ImportError';

export const MAX_IMPORT_BYTES = 50 * 1024 * 1024;

function describeFailure(
  error: NodeJS.ErrnoException,
  filePath: string,
  encoding: string,
): string {
  switch (error.code) {
    case 'ERR_ENCODING_NOT_SUPPORTED':
      return `--encoding ${encoding} is not a known encoding`;
    case 'ERR_ENCODING_INVALID_ENCODED_DATA':
      return `${filePath} is not valid ${encoding} text. Save it as CSV UTF-8, or name its encoding, such as --encoding windows-1252, windows-1256 or utf-16le.`;
    default:
      return `cannot read ${filePath}: ${error.message}`;
  }
}

export async function readTextFile(
  filePath: string,
  encoding: string,
): Promise<string> {
  try {
    const {size} = await stat(filePath);
    if (size > MAX_IMPORT_BYTES) {
      throw new Error(
        `its ${size} bytes exceed the limit of ${MAX_IMPORT_BYTES}; split it`,
      );
    }
    const decoder = new TextDecoder(encoding, {fatal: true});
    // Without `stream`, Node 20 reads windows-1252 punctuation as control characters.
    return (
      decoder.decode(await readFile(filePath), {stream: true}) +
      decoder.decode()
    );
  } catch (error) {
    throw new ImportError(describeFailure(error as Error, filePath, encoding));
  }
}
