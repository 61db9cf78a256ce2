import {randomBytes, randomUUID} from 'node:crypto';
import {MAX_ATTACHMENT_BYTES, type Attachment} from '@chartwren/domain';
import {buildInsert, buildUpdate} from '../factories';
import {pushRelatedRows, type TestClient} from '../support/server';
import type {ContractServer} from './support';

export function defineAttachmentTests(server: ContractServer) {
  let client: TestClient;
  let attachment: Attachment;
  let bytes: Buffer;

  beforeEach(async () => {
    const {head} = await server.createClinic();
    client = head.client;
    attachment = (await pushRelatedRows(head)).attachments;
    bytes = randomBytes(attachment.size_bytes);
  });

  it('serves the bytes that were uploaded', async () => {
    await client.uploadFile(attachment.id, bytes);

    expect((await client.get(`/attachments/${attachment.id}`)).bytes).toEqual(
      bytes,
    );
  });

  it('sends the uploaded state with the next pull', async () => {
    const {cursor} = await client.pullRows();

    const {body} = await client.uploadFile(attachment.id, bytes);

    expect((await client.pullRows({since: cursor})).attachments).toMatchObject([
      {upload_state: 'uploaded', storage_path: body.storage_path},
    ]);
  });

  it('keeps the first bytes of a repeated upload', async () => {
    await client.uploadFile(attachment.id, bytes);

    const reply = await client.uploadFile(
      attachment.id,
      randomBytes(bytes.length),
    );

    expect(reply.status).toBe(200);
    expect((await client.get(`/attachments/${attachment.id}`)).bytes).toEqual(
      bytes,
    );
  });

  it('keeps the uploaded state through an update', async () => {
    await client.uploadFile(attachment.id, bytes);

    const {row} = await client.pushChange(
      buildUpdate('attachments', attachment, {
        entered_in_error: true,
        upload_state: 'pending',
      }),
    );

    expect(row).toMatchObject({
      entered_in_error: true,
      upload_state: 'uploaded',
    });
  });

  it('ignores the storage columns of an insert', async () => {
    const claimedUpload = {
      ...attachment,
      id: randomUUID(),
      storage_path: 'other/file',
      upload_state: 'uploaded',
      local_path: '/data/file',
    };

    const {row} = await client.pushChange(
      buildInsert('attachments', claimedUpload),
    );

    expect(row).toMatchObject({storage_path: null, upload_state: 'pending'});
  });

  it.each([0, MAX_ATTACHMENT_BYTES])(
    'accepts a file of %i bytes',
    async sizeBytes => {
      const row = {...attachment, id: randomUUID(), size_bytes: sizeBytes};
      await client.pushChange(buildInsert('attachments', row));

      expect(
        (await client.uploadFile(row.id, Buffer.alloc(sizeBytes))).status,
      ).toBe(200);
    },
  );

  it.each([1, 1024 * 1024])(
    'answers 413 to a file %i bytes over the limit',
    async excessBytes => {
      const reply = await client.uploadFile(
        attachment.id,
        Buffer.alloc(MAX_ATTACHMENT_BYTES + excessBytes),
      );

      expect(reply.status).toBe(413);
    },
  );

  it('refuses a size other than size_bytes', async () => {
    expect(
      await client.uploadFile(attachment.id, bytes.subarray(1)),
    ).toMatchObject({status: 400, body: {code: 'size_mismatch'}});
  });

  it('answers 404 to an upload for an unknown row', async () => {
    expect((await client.uploadFile(randomUUID(), bytes)).status).toBe(404);
  });

  it('answers 404 to a download before the upload', async () => {
    expect(await client.get(`/attachments/${attachment.id}`)).toMatchObject({
      status: 404,
      body: {code: 'not_uploaded'},
    });
  });

  it.each([
    ['is not multipart', 'text/plain', 'text'],
    ['has no boundary', 'multipart/form-data', 'text'],
    ['has no file', 'multipart/form-data; boundary=b', '--b--\r\n'],
    [
      'ends inside the file',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ntext',
    ],
  ])('answers 400 to a body that %s', async (_case, contentType, body) => {
    const reply = await client.send('/attachments', {
      method: 'POST',
      headers: {'Content-Type': contentType},
      body,
    });

    expect(reply.status).toBe(400);
  });
}
