import {
  chartsQuerySchema,
  MAX_PUSH_BODY_BYTES,
  pushRequestSchema,
  syncQuerySchema,
} from '@chartwren/domain';
import express, {Router} from 'express';
import {relinkRestoredFiles} from '../attachments/relinkRestoredFiles';
import {getMembership, requireMembership} from '../auth/middleware';
import type {ServerDependencies} from '../dependencies';
import {parseRequest} from '../errors';
import {readCharts} from './charts';
import {pullRows} from './pull';
import {pushChanges} from './push';
import {checkSyncGeneration} from './syncGeneration';

export function createSyncRouter(dependencies: ServerDependencies): Router {
  const router = Router();
  const checkMembership = requireMembership(dependencies);
  const parsePushBody = express.json({limit: MAX_PUSH_BODY_BYTES});

  router.get('/sync', checkMembership, async (request, response) => {
    const membership = getMembership(response);
    const query = parseRequest(syncQuerySchema, request.query);
    checkSyncGeneration(membership, query.sync_generation);
    response.type('json').send(await pullRows(dependencies, membership, query));
  });

  router.post(
    '/sync/push',
    checkMembership,
    parsePushBody,
    async (request, response) => {
      const membership = getMembership(response);
      const body = parseRequest(pushRequestSchema, request.body);
      checkSyncGeneration(membership, body.sync_generation);
      const results = await pushChanges(dependencies, membership, body.changes);
      await relinkRestoredFiles(dependencies, body.changes, results);
      request.log.info(
        {
          clinic_id: membership.clinicId,
          staff_id: membership.staffId,
          change_count: results.length,
          error_count: results.filter(({status}) => status === 'error').length,
        },
        'push applied',
      );
      response.json({results});
    },
  );

  router.get('/charts', checkMembership, async (request, response) => {
    const membership = getMembership(response);
    const query = parseRequest(chartsQuerySchema, request.query);
    checkSyncGeneration(membership, query.sync_generation);
    response
      .type('json')
      .send(await readCharts(dependencies.pool, membership.clinicId, query));
  });

  return router;
}
