import {randomBytes, randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import http from 'node:http';
import {Readable} from 'node:stream';
import {DAY_MS, MAX_ATTACHMENT_BYTES, type Attachment} from '@chartwren/domain';
import {buildInsert} from '../../../test/factories';
import {
  pushRelatedRows,
  setUpTestServer,
  waitUntil,
  type TestClient,
} from '../../../test/support/server';
import {DiskFileStore} from './DiskFileStore';

const server = setUpTestServer();
let client: TestClient;
let attachment: Attachment;
let bytes: Buffer;

beforeEach(async () => {
  const {head} = await server.createClinic();
  client = head.client;
  attachment = (await pushRelatedRows(head)).attachments;
  bytes = randomBytes(attachment.size_bytes);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await fs.rm(server.attachmentDirectory, {recursive: true});
  await fs.mkdir(server.attachmentDirectory);
});

async function listFileNames() {
  const entries = await fs.readdir(server.attachmentDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter(entry => entry.isFile()).map(entry => entry.name);
}

it("stores one file under the row's id, however many uploads race", async () => {
  const replies = await Promise.all(
    [bytes, randomBytes(bytes.length)].map(content =>
      client.uploadFile(attachment.id, content),
    ),
  );

  expect(replies.map(({status}) => status)).toEqual([200, 200]);
  expect(await listFileNames()).toEqual([attachment.id]);
});

it.each([1, MAX_ATTACHMENT_BYTES + 1])(
  'keeps nothing of a refused upload of %i bytes',
  async sizeBytes => {
    await client.uploadFile(attachment.id, Buffer.alloc(sizeBytes));

    expect(await listFileNames()).toEqual([]);
  },
);

it('keeps nothing of an interrupted upload', async () => {
  const request = http.request(`${server.url}/attachments`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${client.accessToken}`,
      'Content-Type': 'multipart/form-data; boundary=b',
    },
  });
  request.on('error', () => {});
  request.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\npartial content',
  );
  await waitUntil(async () => (await listFileNames()).length === 1);

  request.destroy();

  await expect(
    waitUntil(async () => (await listFileNames()).length === 0),
  ).resolves.toBeUndefined();
});

it('reads no upload before the membership check', async () => {
  const createFile = jest.spyOn(
    server.dependencies.fileStore,
    'createTemporaryFile',
  );
  const account = await server.createAccount();

  await account.client.uploadFile(attachment.id, bytes);

  expect(createFile).not.toHaveBeenCalled();
});

it('answers 500, so that the phone retries, when the disk fills during an upload', async () => {
  jest.spyOn(fs, 'writeFile').mockImplementation(async (_path, content) => {
    for await (const chunk of content as Readable) {
      throw Object.assign(new Error(`no space for ${chunk.length} bytes`), {
        code: 'ENOSPC',
        syscall: 'write',
      });
    }
  });

  expect(
    (await client.uploadFile(attachment.id, Buffer.alloc(1024 * 1024))).status,
  ).toBe(500);
});

it.each([
  ['image/svg+xml', 'image/svg+xml'],
  ['text/html\r\nX-Other: 1', 'application/octet-stream'],
  ['صورة', 'application/octet-stream'],
])('serves the mime %j as a download of type %s', async (mime, expected) => {
  const row = {...attachment, id: randomUUID(), mime};
  await client.pushChange(buildInsert('attachments', row));
  await client.uploadFile(row.id, bytes);

  const {headers} = await client.get(`/attachments/${row.id}`);

  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': expected,
    'content-disposition': 'attachment',
  });
});

it.each([
  ['keeps a new', 0, 1],
  ['deletes an abandoned', 2 * DAY_MS, 0],
])('%s temporary file', async (_case, ageMs, expectedCount) => {
  const fileStore = new DiskFileStore(server.attachmentDirectory);
  await fileStore.createTemporaryFile(Readable.from(bytes));
  const {mtimeMs} = await fs.stat(server.attachmentDirectory);

  await fileStore.deleteAbandonedFiles(mtimeMs + ageMs);

  expect(await listFileNames()).toHaveLength(expectedCount);
});
