import envSchema from 'env-schema';

import { REQUESTS_PER_MINUTE } from './http/rateLimit.js';

const text = (pattern, description, more) => ({ type: 'string', pattern, description, ...more });

const LOG_LEVELS = ['info', 'warn', 'error'];

const SETTINGS = {
  DATABASE_URL: text('^postgres(ql)?://', 'like postgres://user:password@host:5432/dayround'),
  SMTP_URL: text('^smtps?://.', 'like smtp://user:password@host:587'),
  MAIL_FROM: text('.@.', 'like Dayround <crm@example.com>'),
  PUBLIC_URL: text('^https?://\\S+$', 'like https://crm.example.com'),
  HOST: text('^\\S+$', 'an address to listen on', { default: '127.0.0.1' }),
  PORT: {
    type: 'integer',
    minimum: 0,
    maximum: 65535,
    default: 4000,
    description: 'a whole number up to 65535',
  },
  TRUSTED_PROXIES: text('^[\\w.:/]+(, ?[\\w.:/]+)*$', 'a list like 127.0.0.1,10.0.0.0/8'),
  REQUESTS_PER_MINUTE: {
    type: 'integer',
    minimum: 1,
    default: REQUESTS_PER_MINUTE,
    description: 'a whole number above 0',
  },
  MIN_APP_VERSION: text('^\\d+\\.\\d+\\.\\d+$', 'like 1.2.0'),
  LOG_LEVEL: { enum: LOG_LEVELS, default: 'info', description: `one of ${LOG_LEVELS.join(', ')}` },
};

const describe = ({ instancePath, params: { missingProperty } }) => {
  const name = missingProperty ?? instancePath.slice(1);
  return `${name} is ${missingProperty ? 'not set' : 'not valid'}: it must be ${SETTINGS[name].description}`;
};

/** The server's settings, from the environment or `.env`. Throws, naming each that is wrong. */
export const readSettings = ({ needsMail = true } = {}) => {
  const schema = {
    type: 'object',
    properties: SETTINGS,
    required: ['DATABASE_URL', ...(needsMail ? ['SMTP_URL'] : [])],
    dependencies: { SMTP_URL: ['MAIL_FROM'] },
  };
  try {
    return envSchema({ schema, dotenv: true });
  } catch (error) {
    throw error.errors ? new Error(error.errors.map(describe).join('; ')) : error;
  }
};
