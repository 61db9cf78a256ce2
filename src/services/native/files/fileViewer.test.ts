import {viewDocument} from '@react-native-documents/viewer';
import {fileViewer} from './fileViewer';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: {UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE'},
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));

it('opens a percent-encoded file URI', async () => {
  viewDocument.mockResolvedValue(null);

  await fileViewer.openFile('/cache/دم #1 5%.pdf', 'application/pdf');

  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///cache/%D8%AF%D9%85%20%231%205%25.pdf',
    mimeType: 'application/pdf',
  });
});

it('resolves false if no app opens the type', async () => {
  viewDocument.mockRejectedValue({code: 'UNABLE_TO_OPEN_FILE_TYPE'});

  expect(await fileViewer.openFile('/cache/a.dcm', 'application/dicom')).toBe(
    false,
  );
});

it('rejects for any other failure', async () => {
  const error = {code: 'NULL_PRESENTER'};
  viewDocument.mockRejectedValue(error);

  await expect(
    fileViewer.openFile('/cache/a.pdf', 'application/pdf'),
  ).rejects.toBe(error);
});
