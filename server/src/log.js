import pick from 'lodash/pick.js';
import pino from 'pino';

// PostgreSQL, JSON.parse and mail servers all quote the data that they refuse. So a failure is
// logged by its kind and place, and never by its message.
const ERROR_FACTS = ['name', 'code', 'syscall', 'routine', 'table', 'constraint', 'responseCode'];

const framesOf = ({ stack = '', message = '' }) =>
  stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '))
    .map(line => line.trim());

const serializers = {
  err: error => ({ ...pick(error, ERROR_FACTS), stack: framesOf(Object(error)) }),
  req: ({ method, routeOptions, ip, caller }) => ({
    method,
    route: routeOptions?.url,
    ip,
    ...pick(caller?.session, 'companyId', 'userId'),
  }),
};

// Given an error and no words, pino and Fastify would use the error's own.
function logMethod([details, words, ...rest], write) {
  const error = details instanceof Error ? details : details?.err;
  const isQuoted = error && (!words || words === error.message);
  write.apply(this, isQuoted ? [details, 'Something failed'] : [details, words, ...rest]);
}

/** A log of JSON lines that holds nothing a user sent. */
export const createLog = destination => pino({ serializers, hooks: { logMethod } }, destination);
