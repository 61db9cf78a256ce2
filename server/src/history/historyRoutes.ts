import {historyQuerySchema, idSchema} from '@chartwren/domain';
import {Router} from 'express';
import {getMembership, requireMembership} from '../auth/middleware';
import type {ServerDependencies} from '../dependencies';
import {ApiError, parseRequest} from '../errors';
import {readHistory} from './changeLog';

export function createHistoryRouter(dependencies: ServerDependencies): Router {
  const {pool} = dependencies;
  const router = Router();

  router.get(
    '/patients/:id/history',
    requireMembership(dependencies),
    async (request, response) => {
      const {clinicId} = getMembership(response);
      const patientId = parseRequest(idSchema, request.params.id);
      const query = parseRequest(historyQuerySchema, request.query);
      const {rowCount} = await pool.query(
        'SELECT FROM patients WHERE clinic_id = $1 AND id = $2',
        [clinicId, patientId],
      );
      if (rowCount === 0) {
        throw new ApiError(
          404,
          'not_found',
          `patient ${patientId} does not exist`,
        );
      }
      response.json(await readHistory(pool, clinicId, patientId, query));
    },
  );

  return router;
}
