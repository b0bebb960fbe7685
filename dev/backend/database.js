import envSchema from 'env-schema';
import pg from 'pg';

const NO_SUCH_DATABASE = '3D000';

export const settings = envSchema({
  dotenv: true,
  schema: {
    type: 'object',
    properties: {
      DATABASE_URL: {
        type: 'string',
        default: 'postgres://postgres:postgres@localhost:5432/dayround',
      },
      PORT: { type: 'integer', default: 4000 },
      APP_PORT: { type: 'integer', default: 5173 },
    },
  },
});

export const urlOfDatabase = name =>
  Object.assign(new URL(settings.DATABASE_URL), { pathname: name }).href;

export const runSql = async (connectionString, sql) => {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    return await client.query(sql);
  } finally {
    await client.end();
  }
};

export const createDatabase = (name, template = 'template1') =>
  runSql(
    urlOfDatabase('postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(template)}`
  );

export const dropDatabase = name =>
  runSql(urlOfDatabase('postgres'), `DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`);

/** Creates the development database if it is missing. */
export const ensureDatabase = () =>
  runSql(settings.DATABASE_URL, 'SELECT').catch(error => {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    return createDatabase(decodeURIComponent(new URL(settings.DATABASE_URL).pathname.slice(1)));
  });

export const exitWithoutDatabase = error => {
  console.error(
    [
      `Cannot use PostgreSQL at ${settings.DATABASE_URL.replace(/(\/\/[^:/]*):.*@/, '$1:***@')}`,
      `  ${error.message || error.code}`,
      'Start PostgreSQL, or set DATABASE_URL (in the environment or in .env) to a login that may',
      'create databases, such as postgres://user:password@localhost:5432/dayround',
    ].join('\n')
  );
  process.exit(1);
};
