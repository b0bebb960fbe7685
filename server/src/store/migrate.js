import { fileURLToPath } from 'node:url';

import Postgrator from 'postgrator';

import { inTransaction } from './connections.js';

/** Brings the schema up to date. Processes that start together take turns. */
export const migrate = pool =>
  inTransaction(pool, async client => {
    await client.query("SELECT pg_advisory_xact_lock(hashtext('dayround migrations'))");
    await new Postgrator({
      driver: 'pg',
      database: client.database,
      migrationPattern: fileURLToPath(
        new URL('../../migrations/*.sql', import.meta.url)
      ).replaceAll('\\', '/'),
      newline: 'LF',
      execQuery: sql => client.query(sql),
    }).migrate();
  });
