import envSchema from 'env-schema';

const schema = {
  type: 'object',
  required: ['DATABASE_URL'],
  properties: {
    DATABASE_URL: { type: 'string', pattern: '^postgres(ql)?://' },
    HOST: { type: 'string', default: '127.0.0.1' },
    PORT: { type: 'integer', minimum: 0, maximum: 65535, default: 4000 },
    SMTP_URL: { type: 'string', pattern: '^smtps?://', default: 'smtp://localhost:25' },
    MAIL_FROM: { type: 'string', default: 'Dayround <dayround@localhost>' },
    MIN_APP_VERSION: { type: 'string' },
  },
};

/** The server's settings, from the environment or `.env`. Throws if one is missing or malformed. */
export const readSettings = () => envSchema({ schema, dotenv: true });
