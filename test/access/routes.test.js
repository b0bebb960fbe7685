import { buildServer } from '@dayround/server';
import { strFromU8, unzipSync } from 'fflate';
import zipObject from 'lodash/zipObject.js';

import { listRoutes } from '../../dev/backend/listRoutes.js';
import { createMemoryStore } from '../../dev/backend/memoryStore.js';
import { COMPANY } from '../../dev/sample/company.js';
import { visitorAt } from '../support/accounts.js';
import { STORES } from '../support/backend.js';
import { id, startWithCast } from './cast.js';
import { leaksTo } from './leaks.js';
import { ANYONE, ROUTE_TABLE, STRANGERS, requestFor } from './routeTable.js';

const textOf = ({ headers, rawPayload, body }) =>
  headers['content-type']?.includes('spreadsheet')
    ? Object.values(unzipSync(rawPayload))
        .map(part => strFromU8(part))
        .join()
    : body;

const tokensOfStrangers = async ({ app, as }) => {
  const visitor = visitorAt({ app });
  const signIn = async account => (await visitor.signIn(account)).json();
  const [live, revoked, deactivated] = await Promise.all(['admin', 'admin', 'newrep'].map(signIn));
  await visitor.post('/auth/logout', { refreshToken: revoked.refreshToken });
  await as('admin').change('user', id('newrep'), { role: 'admin', active: false });
  const madeUp = `${COMPANY.id}.${'a'.repeat(43)}`;
  return zipObject(STRANGERS, [null, madeUp, live.refreshToken, revoked.token, deactivated.token]);
};

test('the table lists every route', async () => {
  const routes = (await listRoutes()).map(({ method, url }) => `${method} ${url}`);
  expect(Object.keys(ROUTE_TABLE).sort()).toEqual(routes.sort());
});

test('a route without an access rule stops the server from starting', () => {
  const app = buildServer({ store: createMemoryStore() });
  expect(() => app.get('/forgotten', () => ({}))).toThrow('GET /forgotten has no access rule');
});

test('each route answers those it should, and shows each of them only their own', async () => {
  const backend = await startWithCast({ openStore: STORES.PostgreSQL });
  const tokens = await tokensOfStrangers(backend);
  const send = (caller, [method, url, options]) => {
    if (!STRANGERS.includes(caller)) return backend.as(caller).call(method, url, options);
    const signedIn = tokens[caller] && { authorization: `Bearer ${tokens[caller]}` };
    return backend.app.inject({
      method,
      url,
      ...options,
      headers: { ...options.headers, ...signedIn },
    });
  };

  const found = {};
  const expected = {};
  for (const [route, cases] of Object.entries(ROUTE_TABLE)) {
    for (const [
      index,
      { answers, shows: [secret, shown = []] = [], ...parts },
    ] of cases.entries()) {
      const outcome = { answers: [], shown: [], leaks: [], failures: [] };
      for (const caller of [...ANYONE].sort()) {
        const reply = await send(caller, await requestFor(route, parts));
        const text = textOf(reply);
        if (reply.statusCode < 300) outcome.answers.push(caller);
        if (reply.statusCode >= 500) outcome.failures.push(caller);
        if (secret && text.includes(secret)) outcome.shown.push(caller);
        outcome.leaks.push(...leaksTo(caller, text).map(name => `${name} to ${caller}`));
      }
      const label = `${route}, case ${index + 1}`;
      found[label] = outcome;
      expected[label] = {
        answers: [...answers].sort(),
        shown: [...shown].sort(),
        leaks: [],
        failures: [],
      };
    }
  }
  expect(found).toEqual(expected);
});
