import AsyncLock from 'async-lock';

import { createPool, inTransaction, listenTo } from './connections.js';
import { migrate } from './migrate.js';
import {
  deleteRows,
  lockRow,
  notification,
  saveRows,
  selectFeed,
  selectRows,
  selectTokenAndClock,
  updateRows,
} from './statements.js';
import { readTables } from './tables.js';

const CHANNEL = 'dayround';

// In a transaction, operations take effect in the order of their calls, awaited or not.
const operationsOn = (connection, tableOf) => ({
  /**
   * Rows matching `where`, whose values are each a value, a list of values, or a range such as
   * `{ gte, lt }`. Options: `newestFirstBy` a field, `limit`, the `fields` wanted, and
   * `eachOf`, further conditions of one shape, for each of which the search is made.
   */
  find: async (type, where, options) =>
    (await connection.query(selectRows(tableOf(type), where, options))).rows,

  /** Inserts or replaces whole rows of one company. It is quicker when told that they `areNew`. */
  save: async (type, rows, options) => {
    if (!rows.length) return;
    await Promise.all(saveRows(tableOf(type), rows, options).map(sql => connection.query(sql)));
  },

  /** Sets plain values on the rows that match, and resolves to how many there were. */
  update: async (type, where, values) =>
    (await connection.query(updateRows(tableOf(type), where, values))).rowCount,

  remove: async (type, where) =>
    (await connection.query(deleteRows(tableOf(type), where))).rowCount,

  /**
   * About `limit` feed entries of some `audiences`, stamped after `since` and up to `until`, in no
   * order and never splitting a stamp. One dated before `keepFrom[type]` loses its body, and
   * entries without a body are left out up to the `baseline` stamp.
   */
  changesSince: async query => (await connection.query(selectFeed(query))).rows,

  /** A `token` row and its company's `clock`, which every request needs, in one round trip. */
  findTokenAndClock: async (companyId, id) => {
    const [row] = (await connection.query(selectTokenAndClock(companyId, id))).rows;
    if (!row) return undefined;
    const { stamp, setupStamp, ...token } = row;
    return {
      token: { companyId, id, ...token },
      clock: { companyId, id: companyId, stamp, setupStamp },
    };
  },

  /** Tells every process's listeners, once the transaction (if any) has committed. */
  notify: async message => {
    await connection.query(notification(CHANNEL, JSON.stringify(message)));
  },
});

/** Connects to PostgreSQL, migrates it, and returns the store. */
export const openPostgresStore = async (databaseUrl, log) => {
  const pool = createPool(databaseUrl, log);
  await migrate(pool);
  const tableOf = await readTables(pool);
  const turns = new AsyncLock({ maxPending: Infinity });

  return {
    ...operationsOn(pool, tableOf),
    // A record and its lists are several statements, which the pool would run in any order.
    save: (...request) =>
      inTransaction(pool, client => operationsOn(client, tableOf).save(...request)),

    /** Runs `work(transaction, row)` holding one row's lock. The row starts as `initial`. */
    withLock: (type, initial, work) =>
      // Waiting here first keeps one busy company's writers from taking every connection.
      turns.acquire(`${type} ${initial.companyId} ${initial.id}`, () =>
        inTransaction(pool, async client => {
          const { rows } = await client.query(lockRow(tableOf(type), initial));
          return work(operationsOn(client, tableOf), rows[0]);
        })
      ),

    listen: listener => listenTo(databaseUrl, CHANNEL, payload => listener(JSON.parse(payload))),
    close: () => pool.end(),
  };
};
