import {MINUTE_MS} from '@chartwren/domain';
import {deleteTemporaryFile} from '../files/temporaryFiles';
import type {AppServices} from '../interfaces';

/** On Android the share sheet closes before the chosen app reads the file. */
export const PDF_RETENTION_MS = 5 * MINUTE_MS;

/** Renders `html` to a temporary PDF, shares it, and later deletes it. */
export async function sharePdf(
  {files, clock}: Pick<AppServices, 'files' | 'clock'>,
  html: string,
  fileName: string,
): Promise<void> {
  const path = await files.pdf.createPdf(html, fileName);
  try {
    await files.sharing.shareFile(path, 'application/pdf');
  } finally {
    clock.setTimeout(
      () => deleteTemporaryFile(files.system, path),
      PDF_RETENTION_MS,
    );
  }
}
