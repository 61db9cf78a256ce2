import {MEGABYTE_BYTES} from '@chartwren/domain';
import type {TFunction} from 'i18next';

const KILOBYTE_BYTES = 1024;

/** Rounds up, so that a file above a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number, t: TFunction): string {
  return sizeBytes < MEGABYTE_BYTES
    ? t('files.size.kilobytes', {value: Math.ceil(sizeBytes / KILOBYTE_BYTES)})
    : t('files.size.megabytes', {
        value: Math.ceil((10 * sizeBytes) / MEGABYTE_BYTES) / 10,
      });
}
