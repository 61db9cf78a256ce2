import type {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {idSchema} from '@chartwren/domain';
import {Router} from 'express';
import {checkFileSize} from '../../server/src/attachments/attachments';
import type {TemporaryFile} from '../../server/src/attachments/FileStore';
import {receiveUpload} from '../../server/src/attachments/receiveUpload';
import {ApiError, parseRequest} from '../../server/src/errors';
import type {FakeClinic} from './FakeClinic';
import type {FakeStore} from './FakeStore';

async function readIntoMemory(
  {files}: FakeClinic,
  content: Readable,
): Promise<TemporaryFile> {
  const bytes = await buffer(content);
  return {
    sizeBytes: bytes.length,
    async persist(storagePath) {
      files.set(storagePath, files.get(storagePath) ?? bytes);
    },
    async discard() {},
  };
}

export function createAttachmentRouter(store: FakeStore): Router {
  const router = Router();

  router.post('/attachments', async (request, response) => {
    const {clinic} = store.requireMembership(request);
    const file = await receiveUpload(request, response, {
      createTemporaryFile: content => readIntoMemory(clinic, content),
    });
    const row = clinic.getRow(
      'attachments',
      parseRequest(idSchema, request.body.attachment_id),
    );
    checkFileSize(file, Number(row.size_bytes));
    await file.persist(row.id);
    if (row.upload_state === 'pending') {
      clinic.writeRow('attachments', {
        ...row,
        storage_path: row.id,
        upload_state: 'uploaded',
      });
    }
    response.json({storage_path: row.id});
  });

  router.get('/attachments/:id', (request, response) => {
    const {clinic} = store.requireMembership(request);
    const row = clinic.getRow(
      'attachments',
      parseRequest(idSchema, request.params.id),
    );
    const bytes = clinic.files.get(row.id);
    if (!bytes) {
      throw new ApiError(
        404,
        'not_uploaded',
        `attachment ${row.id} has no file`,
      );
    }
    response.send(bytes);
  });

  return router;
}
