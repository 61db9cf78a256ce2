import {randomUUID} from 'node:crypto';
import type {Request, RequestHandler, Response} from 'express';
import pino, {type DestinationStream, type Logger} from 'pino';
import pinoHttp from 'pino-http';

type LoggedError = Error & {code?: string; constraint?: string};

/** Leaves out the message, because PostgreSQL and parsers quote values in it. */
function serializeError(error: LoggedError): object {
  const messageLineCount = String(error.message).split('\n').length;
  return {
    type: error.constructor.name,
    code: error.code,
    constraint: error.constraint,
    stack: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map(frame => frame.trim()),
  };
}

/** Returns a JSON logger that writes to `destination`, or to standard output. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    {
      serializers: {err: serializeError},
      timestamp: pino.stdTimeFunctions.isoTime,
    },
    destination,
  );
}

function assignRequestId(_request: Request, response: Response): string {
  const requestId = randomUUID();
  response.setHeader('X-Request-Id', requestId);
  return requestId;
}

/** Names the route's pattern and not the URL, which the client controls. */
function describeRequest(
  request: Request,
  response: Response,
  durationMs: number,
): object {
  return {
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    duration_ms: durationMs,
  };
}

/** Logs one line per request, and gives handlers `request.log`. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    genReqId: assignRequestId,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: {reqId: 'request_id'},
    customLogLevel: (_request, {statusCode}) =>
      statusCode >= 500 ? 'error' : 'info',
    wrapSerializers: false,
    // pino-http serializes `req` for every request, even if it logs none of it.
    serializers: {err: serializeError, req: () => undefined},
    customSuccessObject: (request, response, {responseTime}) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, err, {responseTime}) => ({
      ...describeRequest(request, response, responseTime),
      err,
    }),
  });
}
