import type {RequestHandler} from 'express';
import {ApiError} from './errors';

export const forbidCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError(404, 'not_found', 'The route does not exist');
};
