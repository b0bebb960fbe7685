import AsyncLock from 'async-lock';
import memoize from 'lodash/memoize.js';
import orderBy from 'lodash/orderBy.js';
import pick from 'lodash/pick.js';

const COMPARISONS = {
  gt: (value, bound) => value > bound,
  gte: (value, bound) => value >= bound,
  lt: (value, bound) => value < bound,
  lte: (value, bound) => value <= bound,
};

const fits = (value, wanted) => {
  if (typeof wanted !== 'object' || !wanted) return value === wanted;
  if (Array.isArray(wanted)) return wanted.includes(value);
  return (
    value !== null && Object.keys(wanted).every(name => COMPARISONS[name](value, wanted[name]))
  );
};

const matching = where => {
  const tests = Object.entries(where).map(([path, wanted]) => {
    const [field, itemField] = path.split('.');
    return row =>
      itemField
        ? row[field].some(item => fits(item[itemField], wanted))
        : fits(row[field] ?? null, wanted);
  });
  return row => tests.every(passes => passes(row));
};

const keyOf = ({ companyId, id }) => `${companyId} ${id}`;

/** The server's store, in memory. See server/src/store/postgresStore.js for what each part does. */
export const createMemoryStore = () => {
  const tableOf = memoize(() => new Map());
  const locks = new AsyncLock();
  const listeners = new Set();
  const select = (type, where) => [...tableOf(type).values()].filter(matching(where));
  const announce = message => listeners.forEach(listener => listener(message));
  const put = (type, key, row) => (row ? tableOf(type).set(key, row) : tableOf(type).delete(key));

  const operations = (write, notify) => ({
    find: async (type, where, { newestFirstBy, limit, fields, eachOf = [{}] } = {}) => {
      const rows = newestFirstBy
        ? orderBy(select(type, where), newestFirstBy, 'desc')
        : select(type, where);
      return eachOf
        .flatMap(asked => rows.filter(matching(asked)).slice(0, limit || Infinity))
        .map(row => (fields ? pick(row, fields) : { ...row }));
    },
    save: async (type, rows) => rows.forEach(row => write(type, keyOf(row), { ...row })),
    update: async (type, where, values) =>
      select(type, where).map(row => write(type, keyOf(row), { ...row, ...values })).length,
    remove: async (type, where) =>
      select(type, where).map(row => write(type, keyOf(row), null)).length,
    changesSince: async ({ companyId, audiences, since, until, baseline, keepFrom, limit }) => {
      const entries = orderBy(
        select('feedEntry', { companyId, stamp: { gt: since, lte: until } }),
        'stamp'
      )
        .filter(
          entry => audiences.includes(entry.audience) || audiences.includes(entry.otherAudience)
        )
        .map(({ stamp, type, recordId, datedOn, body }) => ({
          stamp,
          type,
          recordId,
          body: datedOn && datedOn < keepFrom[type] ? null : body,
        }))
        .filter(({ body, stamp }) => body || stamp > baseline);
      return entries.filter(({ stamp }) => stamp <= (entries[limit - 1]?.stamp ?? until));
    },
    findTokenAndClock: async (companyId, id) => {
      const [token] = select('token', { companyId, id });
      return token && { token, clock: select('clock', { companyId })[0] };
    },
    notify: async message => {
      notify(message);
    },
  });

  const transact = async (type, initial, work) => {
    const undo = [];
    const messages = [];
    const write = (table, key, row) => {
      undo.push([table, key, tableOf(table).get(key)]);
      put(table, key, row);
    };
    try {
      const row = tableOf(type).get(keyOf(initial)) ?? initial;
      write(type, keyOf(row), row);
      const result = await work(
        operations(write, message => messages.push(message)),
        { ...row }
      );
      messages.forEach(announce);
      return result;
    } catch (error) {
      undo.reverse().forEach(step => put(...step));
      throw error;
    }
  };

  return {
    ...operations(put, announce),
    withLock: (type, initial, work) =>
      locks.acquire(`${type} ${keyOf(initial)}`, () => transact(type, initial, work)),
    listen: async listener => {
      listeners.add(listener);
      return async () => listeners.delete(listener);
    },
    close: async () => {},
  };
};
