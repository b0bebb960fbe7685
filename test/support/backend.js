import { dayIn, newId, toIso } from '@dayround/domain';
import { buildServer, createServices, openPostgresStore } from '@dayround/server';
import memoize from 'lodash/memoize.js';

import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/backend/database.js';
import { createMemoryStore } from '../../dev/backend/memoryStore.js';
import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { foundSampleCompany } from '../../dev/sample/foundCompany.js';
import { createClock } from '../../dev/standIns/clock.js';
import { afterTest } from './cleanup.js';

/** A zone in which it is now about noon, so that no test runs across midnight. */
export const middayZone = () => {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
};

/** The address of an empty database, or a copy of a `template`, that is dropped after the test. */
export const createTestDatabase = async template => {
  const name = `dayround_test_${newId()}`;
  await createDatabase(name, template);
  afterTest(() => dropDatabase(name));
  return urlOfDatabase(name);
};

export const STORES = {
  memory: async () => createMemoryStore(),
  PostgreSQL: async template => {
    const databaseUrl = await createTestDatabase(template);
    const store = await openPostgresStore(databaseUrl);
    afterTest(store.close);
    return { ...store, databaseUrl };
  },
};

const clientFor = (app, clock, account) => {
  let token;
  const send = (method, url, options) =>
    app.inject({
      method,
      url,
      ...options,
      headers: { authorization: `Bearer ${token}`, ...options?.headers },
    });
  const call = async (...request) => {
    const reply = token && (await send(...request));
    if (reply && reply.statusCode !== 401) return reply;
    ({ token } = (
      await send('POST', '/auth/login', { body: { email: emailOf(account), password: PASSWORD } })
    ).json());
    return send(...request);
  };

  /** Pushes changes, filling in their `id`, `recordId` and `at`, and resolves to their results. */
  const push = async (changes, envelope) => {
    const now = toIso(clock.now());
    const body = {
      sentAt: now,
      changes: changes.map(change => ({ id: newId(), recordId: newId(), at: now, ...change })),
      ...envelope,
    };
    return (await call('POST', '/sync', { body })).json().results;
  };
  const change = async (type, recordId, fields) => (await push([{ type, recordId, fields }]))[0];

  return {
    call,
    push,
    change,
    remove: async (type, recordId) => (await push([{ type, recordId, remove: true }]))[0],
    /** Resolves to the new record, and throws if it is refused. */
    create: async (type, fields) => {
      const { record, error } = await change(type, newId(), fields);
      if (error) throw new Error(`${account} could not create a ${type}: ${error.message}`);
      return record;
    },
    /** Pulls what came after an earlier `page`, or everything. */
    pull: async (page, query) =>
      (
        await call('GET', '/sync', {
          query: { ...(page && { since: page.until, view: page.view }), ...query },
        })
      ).json(),
  };
};

/**
 * The real server in this process, closed after the test. By default it is on the memory store and
 * holds the sample company's set-up; `seed: loadSample` adds the field records. `as('rep')` is a
 * client of the HTTP API, and `mailbox` holds what was mailed.
 */
export const startBackend = async ({
  openStore = STORES.memory,
  seed = foundSampleCompany,
  timeZone = middayZone(),
  ...serverOptions
} = {}) => {
  const store = await openStore();
  const clock = createClock();
  const mailbox = [];
  await seed?.(createServices({ store, clock }), timeZone);
  const app = buildServer({
    store,
    clock,
    mail: { send: async message => mailbox.push(message) },
    forceCloseConnections: true,
    ...serverOptions,
  });
  afterTest(() => app.close());
  return {
    app,
    store,
    clock,
    mailbox,
    timeZone,
    today: () => dayIn(clock.now(), timeZone),
    as: memoize(account => clientFor(app, clock, account)),
  };
};
