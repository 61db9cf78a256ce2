import {isSQLCipher, open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import {
  blobUtil,
  listContainerFileNames,
  setUpContainer,
  writeContainerFile,
} from '../../../test/support/native/setUpContainer';
import {isStorageFullError} from '../database/storageErrors';
import {createDatabaseAdapter} from './database';

jest.mock('react-native', () => ({Platform: {}}));
jest.mock(
  'react-native-blob-util',
  () => require('../../../test/support/native/setUpContainer').blobUtil,
);
jest.mock('@op-engineering/op-sqlite', () => {
  const {homeDirectory} = require('react-native-blob-util');
  return {
    ANDROID_DATABASE_PATH: `${homeDirectory}/databases/`,
    IOS_LIBRARY_PATH: `${homeDirectory}/Library`,
    isSQLCipher: jest.fn(),
    open: jest.fn(),
  };
});

const NAME = 'account-1.db';
const KEY = 'ab'.repeat(32);

let nativeConnection;
let adapter;

setUpContainer();

beforeEach(() => {
  Platform.OS = 'ios';
  nativeConnection = {
    execute: jest.fn(async () => ({rows: [], rowsAffected: 0})),
    close: jest.fn(),
  };
  open.mockReturnValue(nativeConnection);
  isSQLCipher.mockReturnValue(true);
  adapter = createDatabaseAdapter();
});

it('refuses a build without SQLCipher', () => {
  isSQLCipher.mockReturnValue(false);

  expect(createDatabaseAdapter).toThrow('without SQLCipher');
});

it('refuses an empty key', async () => {
  await expect(adapter.open(NAME, '')).rejects.toThrow('64 hexadecimal digits');
});

it("passes the key in SQLCipher's raw form", async () => {
  await adapter.open(NAME, KEY);

  expect(open.mock.lastCall[0].encryptionKey).toBe(`x'${KEY}'`);
});

it("excludes the database's directory from iOS backups", async () => {
  const excludeFromBackup = jest.spyOn(blobUtil.ios, 'excludeFromBackupKey');

  await adapter.open(NAME, KEY);

  expect(excludeFromBackup).toHaveBeenCalledWith(
    open.mock.lastCall[0].location,
  );
});

it('opens a database whose directory already exists', async () => {
  writeContainerFile(`Library/databases/${NAME}`);

  await expect(adapter.open(NAME, KEY)).resolves.toHaveProperty('execute');
});

it('closes the connection if the key is wrong', async () => {
  nativeConnection.execute.mockRejectedValue(
    new Error('file is not a database'),
  );

  await expect(adapter.open(NAME, KEY)).rejects.toThrow('not a database');
  expect(nativeConnection.close).toHaveBeenCalled();
});

it('returns a BLOB as a Uint8Array', async () => {
  const bytes = Uint8Array.of(0, 128, 255);
  const connection = await adapter.open(NAME, KEY);
  nativeConnection.execute.mockResolvedValue({
    rows: [
      {id: 1, bytes: null},
      {id: 2, bytes: bytes.buffer},
    ],
    rowsAffected: 0,
  });

  const {rows} = await connection.execute('SELECT id, bytes FROM chunks');

  expect(rows).toEqual([
    {id: 1, bytes: null},
    {id: 2, bytes},
  ]);
});

it('lets the caller recognize a full disk', async () => {
  const connection = await adapter.open(NAME, KEY);
  nativeConnection.execute.mockRejectedValue(
    new Error(
      '[op-sqlite] statement execution error: database or disk is full (code 13, extended code 13)',
    ),
  );

  const error = await connection.execute('COMMIT').catch(reason => reason);

  expect(isStorageFullError(error)).toBe(true);
});

it.each(['android', 'ios'])(
  'finds the file that op-sqlite creates on %s',
  async OS => {
    Platform.OS = OS;
    await adapter.open(NAME, KEY);
    const [{location}] = open.mock.lastCall;

    writeContainerFile(location.replace(blobUtil.homeDirectory, '') + NAME);

    expect(await adapter.exists(NAME)).toBe(true);
  },
);

it('deletes one database with its journals', async () => {
  for (const fileName of [NAME, `${NAME}-wal`, `${NAME}-shm`, 'account-2.db']) {
    writeContainerFile(`Library/databases/${fileName}`);
  }

  await adapter.delete(NAME);

  expect(listContainerFileNames()).toEqual(['account-2.db']);
});
