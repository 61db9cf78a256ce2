import type {RequestHandler} from 'express';
import {ApiError} from '../../server/src/errors';

const ERROR_STATUSES = {
  invalid_token: 401,
  revoked: 403,
  no_membership: 403,
  not_found: 404,
  unavailable: 503,
} as const;

/** An error code to reply with, or `timeout` for no reply at all. */
export type Fault = keyof typeof ERROR_STATUSES | 'timeout';

export class FaultInjector {
  private readonly faults: {path: string; fault: Fault}[] = [];

  /** Makes one request to `path` fail before it is handled. Calls add up. */
  failNextRequest(path: string, fault: Fault) {
    this.faults.push({path, fault});
  }

  readonly handleRequest: RequestHandler = (request, _response, next) => {
    const index = this.faults.findIndex(({path}) => path === request.path);
    if (index === -1) {
      next();
      return;
    }
    const [{fault}] = this.faults.splice(index, 1);
    if (fault !== 'timeout') {
      throw new ApiError(ERROR_STATUSES[fault], fault, 'injected fault');
    }
  };
}
