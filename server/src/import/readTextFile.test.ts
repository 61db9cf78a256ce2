import {randomUUID} from 'node:crypto';
import {rm, truncate, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {MAX_IMPORT_BYTES, readTextFile} from './readTextFile';

const WINDOWS_1252_BYTES = Buffer.from('Zo\xeb O\x92Shea', 'latin1');

const filePath = path.join(tmpdir(), `chartwren-import-${randomUUID()}.csv`);

afterEach(() => rm(filePath));

it.each([
  ['utf-8', Buffer.from('\ufeffZoë O’Shea')],
  ['utf-16le', Buffer.from('\ufeffZoë O’Shea', 'utf16le')],
  ['windows-1252', WINDOWS_1252_BYTES],
])('decodes %s', async (encoding, bytes) => {
  await writeFile(filePath, bytes);

  expect(await readTextFile(filePath, encoding)).toBe('Zoë O’Shea');
});

it.each([
  ['utf-8', /not valid utf-8.*--encoding/],
  ['ansi', /--encoding ansi is not a known/],
])('refuses windows-1252 text read as %s', async (encoding, expected) => {
  await writeFile(filePath, WINDOWS_1252_BYTES);

  await expect(readTextFile(filePath, encoding)).rejects.toThrow(expected);
});

it('refuses a file above the size limit', async () => {
  await writeFile(filePath, '');
  await truncate(filePath, MAX_IMPORT_BYTES + 1);

  await expect(readTextFile(filePath, 'utf-8')).rejects.toThrow(
    'exceed the limit',
  );
});
