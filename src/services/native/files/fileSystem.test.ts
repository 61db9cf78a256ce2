import {basename} from 'node:path';
import {
  blobUtil,
  listContainerFileNames,
  setUpContainer,
  writeContainerFile,
} from '../../../../test/support/native/setUpContainer';
import {fileSystem} from './fileSystem';

jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock(
  'react-native-blob-util',
  () => require('../../../../test/support/native/setUpContainer').blobUtil,
);

const BYTES = Uint8Array.of(0, 1, 128, 254, 255);

setUpContainer();

describe('createTemporaryPath', () => {
  it('returns a new path for the same name', async () => {
    const firstPath = await fileSystem.createTemporaryPath('scan.pdf');

    expect(await fileSystem.createTemporaryPath('scan.pdf')).not.toBe(
      firstPath,
    );
  });

  it.each([
    ['تحليل الدم.pdf', 'تحليل الدم.pdf'],
    ['../../databases/account.db', '_._.._databases_account.db'],
    ['..', '_.'],
    ['result?\n.pdf', 'result__.pdf'],
  ])('names the file %p as %p', async (fileName, expected) => {
    expect(basename(await fileSystem.createTemporaryPath(fileName))).toBe(
      expected,
    );
  });

  it('shortens a name that exceeds 255 bytes, keeping its extension', async () => {
    const path = await fileSystem.createTemporaryPath(
      `${'🩺'.repeat(100)}.pdf`,
    );

    expect(basename(path)).toBe(`${'🩺'.repeat(59)}.pdf`);
  });
});

describe('readChunk', () => {
  let path;

  beforeEach(() => {
    path = writeContainerFile('tmp/photo.jpg', BYTES);
  });

  it.each([
    [2, 0, [0, 1]],
    [2, 2, [128, 254]],
    [2, 4, [255]],
    [2, 9, []],
  ])(
    'reads up to %i bytes from offset %i',
    async (length, offset, expected) => {
      expect([...(await fileSystem.readChunk(path, offset, length))]).toEqual(
        expected,
      );
    },
  );

  it('leaves no copy of the chunk', async () => {
    await fileSystem.readChunk(path, 0, 2);

    expect(listContainerFileNames()).toEqual(['photo.jpg']);
  });

  it('rejects a chunk that a full disk truncated', async () => {
    const {slice} = blobUtil.fs;
    jest
      .spyOn(blobUtil.fs, 'slice')
      .mockImplementation((source, destination) =>
        slice(source, destination, 0, 1),
      );

    await expect(fileSystem.readChunk(path, 0, 4)).rejects.toThrow(
      'Read 1 of 4 bytes',
    );
  });
});

it('appends chunks to a new file', async () => {
  const path = await fileSystem.createTemporaryPath('scan.pdf');

  await fileSystem.appendChunk(path, BYTES.subarray(0, 2));
  await fileSystem.appendChunk(path, BYTES.subarray(2));

  expect(await fileSystem.readChunk(path, 0, 10)).toEqual(BYTES);
});

it('ignores the deletion of a missing file', async () => {
  const path = await fileSystem.createTemporaryPath('scan.pdf');

  await expect(fileSystem.deleteFile(path)).resolves.toBeUndefined();
});

describe('clearTemporaryFiles', () => {
  it.each([
    'Library/Caches/rn_image_picker_lib_temp_1.jpg',
    'Library/Caches/rnfb-form-tmp42',
    'Library/Caches/6F9619FF-8B86-D011-B42D-00C04FC964FF/document',
    'tmp/6F9619FF.pdf',
    'tmp/com.chartwren.app-Inbox/scan.pdf',
  ])('deletes %s', async relativePath => {
    writeContainerFile(relativePath);

    await fileSystem.clearTemporaryFiles();

    expect(listContainerFileNames()).toEqual([]);
  });

  it('keeps the databases', async () => {
    writeContainerFile('Library/databases/account.db');

    await fileSystem.clearTemporaryFiles();

    expect(listContainerFileNames()).toEqual(['account.db']);
  });

  it('continues past an entry that the system protects', async () => {
    writeContainerFile('Library/Caches/com.apple.dyld/closure');
    writeContainerFile('Library/Caches/photo.jpg');
    const {unlink} = blobUtil.fs;
    jest
      .spyOn(blobUtil.fs, 'unlink')
      .mockImplementation(path =>
        path.endsWith('com.apple.dyld')
          ? Promise.reject(new Error('failed to unlink'))
          : unlink(path),
      );

    await fileSystem.clearTemporaryFiles();

    expect(listContainerFileNames()).toEqual(['closure']);
  });
});
