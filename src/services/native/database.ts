import {
  ANDROID_DATABASE_PATH,
  IOS_LIBRARY_PATH,
  isSQLCipher,
  open,
  type DB,
  type QueryResult,
} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {
  DatabaseAdapter,
  DatabaseConnection,
  SqlResult,
  SqlRow,
} from '../interfaces';
import {deleteFile} from './files/fileSystem';

const ENCRYPTION_KEY_PATTERN = /^[0-9a-f]{64}$/i;

const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];

const SETUP_STATEMENTS = [
  // When Android recreates the activity, the previous connection may still be closing.
  'PRAGMA busy_timeout = 5000',
  // `open` does not verify the key. This read fails if the key is wrong.
  'SELECT count(*) FROM sqlite_master',
  'PRAGMA journal_mode = WAL',
];

/** The result ends in a slash. */
function getDatabaseDirectory(): string {
  return Platform.OS === 'ios'
    ? `${IOS_LIBRARY_PATH}/databases/`
    : ANDROID_DATABASE_PATH;
}

/** On Android the manifest excludes every file from backups. */
async function excludeFromIosBackup(directory: string): Promise<void> {
  if (!(await BlobUtil.fs.exists(directory))) {
    await BlobUtil.fs.mkdir(directory);
  }
  await BlobUtil.ios.excludeFromBackupKey(directory);
}

/** op-sqlite binds a Uint8Array as a BLOB, but returns a BLOB as an ArrayBuffer. */
function toSqlResult({rows, rowsAffected}: QueryResult): SqlResult {
  for (const row of rows) {
    for (const column in row) {
      const value = row[column];
      if (value instanceof ArrayBuffer) {
        row[column] = new Uint8Array(value);
      }
    }
  }
  return {rows: rows as SqlRow[], rowsAffected};
}

async function setUpConnection(connection: DB): Promise<void> {
  try {
    for (const statement of SETUP_STATEMENTS) {
      await connection.execute(statement);
    }
  } catch (error) {
    connection.close();
    throw error;
  }
}

async function openConnection(
  name: string,
  encryptionKey: string,
): Promise<DatabaseConnection> {
  // With an empty key, op-sqlite writes plaintext and reports no error.
  if (!ENCRYPTION_KEY_PATTERN.test(encryptionKey)) {
    throw new Error('encryptionKey must be 64 hexadecimal digits');
  }
  const location = getDatabaseDirectory();
  if (Platform.OS === 'ios') {
    await excludeFromIosBackup(location);
  }
  // SQLCipher uses an x'…' literal as the raw key, without key derivation.
  const connection = open({
    name,
    location,
    encryptionKey: `x'${encryptionKey}'`,
  });
  await setUpConnection(connection);
  return {
    execute: (sql, parameters) =>
      connection.execute(sql, parameters).then(toSqlResult),
    close: async () => connection.close(),
  };
}

async function deleteDatabase(name: string): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    await deleteFile(`${getDatabaseDirectory()}${name}${suffix}`);
  }
}

/** Throws in a build without SQLCipher, which would ignore the key. */
export function createDatabaseAdapter(): DatabaseAdapter {
  if (!isSQLCipher()) {
    throw new Error(
      'op-sqlite was built without SQLCipher. Set "op-sqlite": {"sqlcipher": true} in package.json.',
    );
  }
  return {
    exists: name => BlobUtil.fs.exists(`${getDatabaseDirectory()}${name}`),
    open: openConnection,
    delete: deleteDatabase,
  };
}
