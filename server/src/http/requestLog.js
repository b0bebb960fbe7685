import { LogController } from 'fastify';

/** One line per request, written when it ends, by which time the caller is known. */
export const createRequestLog = () =>
  Object.assign(new LogController(), {
    incomingRequest: () => {},
    requestCompleted: (err, req, { log, statusCode, elapsedTime }) =>
      log.info(
        { req, status: statusCode, ms: Math.round(elapsedTime), ...(err && { err }) },
        'Answered'
      ),
  });
