import {MAX_SHORT_TEXT_LENGTH} from '../limits';
import type {Attachment} from '../rows/attachment';
import {requiredTextSchema} from '../rows/fields';

type FileMetadata = Pick<Attachment, 'file_name' | 'mime'>;

const UNKNOWN_MIME = 'application/octet-stream';

/** Control characters and lone surrogates. */
const INVALID_CHARACTERS = /[\p{Cc}\ud800-\udfff]/gu;

function cleanFileName(name: string): string {
  return name.replace(INVALID_CHARACTERS, '').trim();
}

/** Keeps the extension, by which a viewer recognizes the type. */
function truncateFileName(name: string): string {
  if (name.length <= MAX_SHORT_TEXT_LENGTH) {
    return name;
  }
  const extension = name.match(/\.\w{1,10}$/)?.[0] ?? '';
  const stem = name.slice(0, MAX_SHORT_TEXT_LENGTH - extension.length);
  // `slice` can split a surrogate pair.
  return cleanFileName(stem) + extension;
}

/** A short subtype, such as `jpeg` or `pdf`, is also an extension. */
function getExtension(mime: string): string {
  const subtype = mime.match(/\/(\w{3,4})$/)?.[1];
  return subtype ? `.${subtype}` : '';
}

/** Returns valid row values for any name and type that a picker reports. */
export function normalizeFileMetadata(
  file: {name: string | null; mime: string | null},
  defaultStem: string,
): FileMetadata {
  const mime = requiredTextSchema
    .catch(UNKNOWN_MIME)
    .parse(file.mime?.trim().toLowerCase());
  const name =
    cleanFileName(file.name ?? '') || defaultStem + getExtension(mime);
  return {file_name: truncateFileName(name), mime};
}

/** Adds a missing extension, because the iOS viewer ignores `mime`. */
export function getViewerFileName({file_name, mime}: FileMetadata): string {
  const hasExtension = /\.[a-z]\w{1,4}$/i.test(file_name);
  return hasExtension ? file_name : file_name + getExtension(mime);
}

export function isImageMime(mime: string): boolean {
  return /^image\/[\w.+-]+$/.test(mime);
}
