import {Router} from 'express';
import type {ServerDependencies} from '../dependencies';
import {ApiError} from '../errors';

export function createHealthRouter({pool}: ServerDependencies): Router {
  const router = Router();

  router.get('/health', async (request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (err) {
      request.log.warn({err}, 'health check failed');
      throw new ApiError(503, 'unavailable', 'The database does not answer');
    }
    response.json({status: 'ok'});
  });

  return router;
}
