import {MAX_ATTACHMENT_BYTES} from '@chartwren/domain';
import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {createFilePicker} from './filePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

let picker;

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([
    {uri: 'content://downloads/12', name: '检验报告.pdf', type: null},
  ]);
  picker = createFilePicker();
});

it("returns a photo's path, and corrects the type image/jpg", async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [
      {
        uri: 'file:///var/tmp/6F96.jpg',
        fileName: '6F96.jpg',
        type: 'image/jpg',
      },
    ],
  });

  expect(await picker.pickFile('photos')).toEqual({
    path: '/var/tmp/6F96.jpg',
    name: null,
    mime: 'image/jpeg',
  });
});

it('resolves null if the user closes the camera', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  expect(await picker.pickFile('camera')).toBeNull();
});

it('rejects if the phone has no camera', async () => {
  launchCamera.mockResolvedValue({errorCode: 'camera_unavailable'});

  await expect(picker.pickFile('camera')).rejects.toThrow('camera_unavailable');
});

it('opens one picker for a double tap', async () => {
  launchCamera.mockResolvedValue({didCancel: true});

  await Promise.all([picker.pickFile('camera'), picker.pickFile('camera')]);

  expect(launchCamera).toHaveBeenCalledTimes(1);
});

it("returns a document's name and the decoded path of its copy", async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///My%20Caches/6F96/document'},
  ]);

  expect(await picker.pickFile('documents')).toEqual({
    path: '/My Caches/6F96/document',
    name: '检验报告.pdf',
    mime: null,
  });
});

it('resolves null if the user closes the document picker', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

  expect(await picker.pickFile('documents')).toBeNull();
});

it('rejects if the document cannot be copied', async () => {
  keepLocalCopy.mockResolvedValue([
    {status: 'error', copyError: 'write failed: ENOSPC'},
  ]);

  await expect(picker.pickFile('documents')).rejects.toThrow('ENOSPC');
});

it('refuses a document over the size limit without copying it', async () => {
  const size = MAX_ATTACHMENT_BYTES + 1;
  pick.mockResolvedValue([{uri: 'content://downloads/13', size}]);

  await expect(picker.pickFile('documents')).rejects.toMatchObject({
    sizeBytes: size,
  });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});
