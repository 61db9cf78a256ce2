import type {
  FileServices,
  FileSource,
  NetworkAdapter,
} from '../../../src/services/interfaces';
import {createFakeFileServices} from '../../fakes';

/** Other types are downloaded: an opened HTML file would run in the preview's origin. */
const VIEWABLE_MIME_TYPES = ['application/pdf', 'text/plain'];

function showFileDialog(source: FileSource): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = source === 'documents' ? '' : 'image/*';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function openInNewTab(blob: Blob): void {
  window.open(URL.createObjectURL(blob));
}

function downloadBlob(blob: Blob, path: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
}

/** Returns the fake file services, with the browser's dialogs and tabs as system UI. */
export function createBrowserFileServices(
  network: NetworkAdapter,
): FileServices {
  const {system, transfer, pdf} = createFakeFileServices(network);

  const showFile = async (path: string, mime: string): Promise<void> => {
    const bytes = system.readFile(path);
    if (pdf.documents.some(pdfDocument => pdfDocument.path === path)) {
      openInNewTab(new Blob([bytes], {type: 'text/html;charset=utf-8'}));
    } else if (VIEWABLE_MIME_TYPES.includes(mime)) {
      openInNewTab(new Blob([bytes], {type: mime}));
    } else {
      downloadBlob(new Blob([bytes]), path);
    }
  };

  return {
    system,
    transfer,
    pdf,
    picker: {
      async pickFile(source) {
        const file = await showFileDialog(source);
        if (!file) {
          return null;
        }
        const bytes = new Uint8Array(await file.arrayBuffer());
        const path = await system.createFile(file.name, bytes);
        return {path, name: file.name, mime: file.type || null};
      },
    },
    viewer: {
      async openFile(path, mime) {
        await showFile(path, mime);
        return true;
      },
    },
    sharing: {
      shareFile: showFile,
      shareText: async text =>
        openInNewTab(new Blob([text], {type: 'text/plain;charset=utf-8'})),
    },
  };
}
