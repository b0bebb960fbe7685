import { fileURLToPath } from 'node:url';

import { DAY_MS } from '@dayround/domain';
import Postgrator from 'postgrator';

import { inTransaction } from './connections.js';

/** Brings the schema up to date, however long that takes. Processes that start together take turns. */
export const migrate = pool =>
  inTransaction(pool, async client => {
    const execQuery = text => client.query({ text, query_timeout: DAY_MS });
    await execQuery("SELECT pg_advisory_xact_lock(hashtext('dayround migrations'))");
    await new Postgrator({
      driver: 'pg',
      database: client.database,
      migrationPattern: fileURLToPath(
        new URL('../../migrations/*.sql', import.meta.url)
      ).replaceAll('\\', '/'),
      newline: 'LF',
      execQuery,
    }).migrate();
  });
