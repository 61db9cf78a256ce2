import {constants} from 'node:zlib';
import compression from 'compression';
import type {RequestHandler} from 'express';
import {ApiError} from './errors';

// Higher levels take several times longer and save little on JSON rows.
const COMPRESSION_LEVEL = 1;

export const compressReplies: RequestHandler = compression({
  level: COMPRESSION_LEVEL,
  brotli: {params: {[constants.BROTLI_PARAM_QUALITY]: COMPRESSION_LEVEL}},
});

export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError(404, 'not_found', 'The route does not exist');
};
