import {randomBytes} from 'node:crypto';
import {buildRestore} from '../../../test/factories';
import {pushRelatedRows, setUpTestServer} from '../../../test/support/server';

const server = setUpTestServer();

it('serves the stored file of a row that a phone restores', async () => {
  const {head} = await server.createClinic();
  const attachment = (await pushRelatedRows(head)).attachments;
  const bytes = randomBytes(attachment.size_bytes);
  await head.client.uploadFile(attachment.id, bytes);
  await server.pool.query('DELETE FROM attachments WHERE id = $1', [
    attachment.id,
  ]);

  await head.client.pushChange(buildRestore('attachments', attachment));

  expect(
    (await head.client.get(`/attachments/${attachment.id}`)).bytes,
  ).toEqual(bytes);
});

it('keeps a restored row pending if its file is not stored', async () => {
  const {head} = await server.createClinic();
  const attachment = (await pushRelatedRows(head)).attachments;

  await head.client.pushChange(buildRestore('attachments', attachment));

  const {body} = await head.client.get(`/attachments/${attachment.id}`);
  expect(body.code).toBe('not_uploaded');
});
