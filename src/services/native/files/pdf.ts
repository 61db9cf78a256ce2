import {SECOND_MS} from '@chartwren/domain';
import {Mutex} from 'async-mutex';
import BlobUtil from 'react-native-blob-util';
import {generatePDF, type PDFResult} from 'react-native-html-to-pdf';
import type {Clock, PdfAdapter} from '../../interfaces';
import {createTemporaryPath} from './fileSystem';

export const PDF_TIMEOUT_MS = 30 * SECOND_MS;

/** A4 in points. The iOS defaults are a beige page and a padding that Android lacks. */
const PAGE_OPTIONS = {width: 595, height: 842, padding: 0, bgColor: '#FFFFFF'};

/** On iOS `generatePDF` never settles if the page fails to load. */
function renderWithTimeout(html: string, clock: Clock): Promise<PDFResult> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(
      () => reject(new Error(`generatePDF exceeded ${PDF_TIMEOUT_MS} ms`)),
      PDF_TIMEOUT_MS,
    );
    generatePDF({html, ...PAGE_OPTIONS})
      .then(resolve, reject)
      .finally(cancelTimer);
  });
}

export function createPdfAdapter(clock: Clock): PdfAdapter {
  // The library has one web view, so it renders one document at a time.
  const mutex = new Mutex();
  return {
    async createPdf(html, fileName) {
      const {filePath} = await mutex.runExclusive(() =>
        renderWithTimeout(html, clock),
      );
      // The library's own `fileName` option gains a random suffix on Android.
      const path = await createTemporaryPath(fileName);
      await BlobUtil.fs.mv(filePath, path);
      return path;
    },
  };
}
