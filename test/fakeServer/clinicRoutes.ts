import {
  chartsQuerySchema,
  historyQuerySchema,
  idSchema,
  pushRequestSchema,
  syncQuerySchema,
  toTimestamp,
} from '@chartwren/domain';
import {Router} from 'express';
import {parseRequest} from '../../server/src/errors';
import {checkSyncGeneration} from '../../server/src/sync/syncGeneration';
import type {FakeStore} from './FakeStore';
import {pullRows, readCharts} from './readClinic';

export function createClinicRouter(store: FakeStore): Router {
  const router = Router();

  router.get('/sync', (request, response) => {
    const {clinic} = store.requireMembership(request);
    const query = parseRequest(syncQuerySchema, request.query);
    checkSyncGeneration(clinic, query.sync_generation);
    response.json(pullRows(clinic, query, toTimestamp(store.clock.now())));
  });

  router.post('/sync/push', (request, response) => {
    const {clinic, member} = store.requireMembership(request);
    const body = parseRequest(pushRequestSchema, request.body);
    checkSyncGeneration(clinic, body.sync_generation);
    response.json({results: clinic.pushChanges(member.id, body.changes)});
  });

  router.get('/charts', (request, response) => {
    const {clinic} = store.requireMembership(request);
    const query = parseRequest(chartsQuerySchema, request.query);
    checkSyncGeneration(clinic, query.sync_generation);
    response.json(readCharts(clinic, query));
  });

  router.get('/patients/:id/history', (request, response) => {
    const {clinic} = store.requireMembership(request);
    const patientId = parseRequest(idSchema, request.params.id);
    response.json(
      clinic.readHistory(
        patientId,
        parseRequest(historyQuerySchema, request.query),
      ),
    );
  });

  router.get('/health', (_request, response) => {
    response.json({status: 'ok'});
  });

  return router;
}
