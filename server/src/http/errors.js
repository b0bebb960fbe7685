import { Problem, describeSchemaError } from '@dayround/domain';

import { isOutage } from '../store/connections.js';

const problemFor = error => {
  if (error instanceof Problem) return error;
  if (error.validation) return new Problem('badRequest', describeSchemaError(error.validation[0]));
  if (error.statusCode === 413) return new Problem('tooLarge');
  if (error.statusCode < 500) return new Problem('badRequest', { message: error.message });
  return new Problem(isOutage(error) ? 'unavailable' : 'serverError');
};

/** Answers any failure as `{ error: { code, message } }`. */
export const answerError = (error, request, reply) => {
  const problem = problemFor(error);
  if (problem.status >= 500) request.log.error({ err: error, req: request }, 'A request failed');
  // Node leaves the socket of a WebSocket request to us, and no timeout would ever close it.
  if (request.raw.upgrade) reply.raw.once('finish', () => request.socket.destroy());
  return reply.code(problem.status).send({ error: problem.toJSON() });
};
