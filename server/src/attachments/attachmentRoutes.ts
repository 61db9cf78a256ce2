import {pipeline} from 'node:stream/promises';
import {idSchema} from '@chartwren/domain';
import {Router} from 'express';
import {z} from 'zod';
import {getMembership, requireMembership} from '../auth/middleware';
import type {ServerDependencies} from '../dependencies';
import {ApiError, parseRequest} from '../errors';
import {getAttachment, storeAttachmentFile} from './attachments';
import {toMediaType} from './mediaType';
import {receiveUpload} from './receiveUpload';

const uploadFieldsSchema = z.object({attachment_id: idSchema});

export function createAttachmentRouter(
  dependencies: ServerDependencies,
): Router {
  const {pool, fileStore} = dependencies;
  const router = Router();
  const checkMembership = requireMembership(dependencies);

  router.post('/attachments', checkMembership, async (request, response) => {
    const {clinicId} = getMembership(response);
    const file = await receiveUpload(request, response, fileStore);
    let storagePath: string;
    try {
      const {attachment_id} = parseRequest(uploadFieldsSchema, request.body);
      const attachment = await getAttachment(pool, clinicId, attachment_id);
      storagePath = await storeAttachmentFile(dependencies, attachment, file);
    } finally {
      await file.discard();
    }
    response.json({storage_path: storagePath});
  });

  router.get('/attachments/:id', checkMembership, async (request, response) => {
    const {clinicId} = getMembership(response);
    const id = parseRequest(idSchema, request.params.id);
    const attachment = await getAttachment(pool, clinicId, id);
    if (attachment.storage_path === null) {
      throw new ApiError(
        404,
        'not_uploaded',
        `attachment ${id} has no file yet`,
      );
    }
    const content = await fileStore.openFile(attachment.storage_path);
    response.writeHead(200, {
      'Content-Type': toMediaType(attachment.mime),
      'Content-Length': attachment.size_bytes,
      'Content-Disposition': 'attachment',
    });
    await pipeline(content, response);
  });

  return router;
}
