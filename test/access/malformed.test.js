import { once } from 'node:events';
import { connect } from 'node:net';

import { DEFINITIONS, LIMITS } from '@dayround/domain';
import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import cloneDeep from 'lodash/cloneDeep.js';
import isObject from 'lodash/isObject.js';
import set from 'lodash/set.js';
import union from 'lodash/union.js';

import { listRoutes } from '../../dev/backend/listRoutes.js';
import { STORES, startBackend } from '../support/backend.js';
import { id, startWithCast } from './cast.js';
import { ACTIONS, changeFor } from './recordCases.js';
import { ROUTE_TABLE, requestFor } from './routeTable.js';

// Raise it for a longer hunt: MALFORMED_RUNS=1000 npm run test:node -- --testPathPattern malformed
const RUNS = Number(process.env.MALFORMED_RUNS ?? 30);

const AWKWARD = [
  ...[null, true, 0, -1, 1.5, 2 ** 31, 1e308, 5e-324, [], {}, [null], [{}], ['a', 'b']],
  ...['', ' ', '\0', '\ud83d', '%', "';--", '../..', '__proto__', 'constructor', 'x'.repeat(5000)],
  ...['1900-01-01', '2999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', 'a.999999999999999.0'],
  ...['1900-01-01T00:00:00+14:59', '2999-12-31T23:59:59.999999999-14:00'],
  ...[id('nothing'), id('rep'), id('doctor').toUpperCase(), { gt: '' }, { toString: null }],
  JSON.parse('{ "__proto__": { "role": "admin" } }'),
];
const junk = fc.oneof(
  { arbitrary: fc.constantFrom(undefined, ...AWKWARD), weight: 4 },
  fc.jsonValue({ maxDepth: 2 })
);

const pathsIn = (value, path) =>
  isObject(value)
    ? Object.keys(value).flatMap(key => [
        `${path}.${key}`,
        ...pathsIn(value[key], `${path}.${key}`),
      ])
    : [];
const declaredIn = (schema, path) =>
  Object.keys(schema?.properties ?? {}).map(key => `${path}.${key}`);

// A URL can carry only well-formed text.
const asText = value =>
  Array.isArray(value)
    ? value.map(item => JSON.stringify(item))
    : Buffer.from(typeof value === 'string' ? value : `${JSON.stringify(value)}`).toString();

/** A valid `original` with junk at one of the `paths`. */
const withJunk = (original, paths) =>
  fc
    .tuple(fc.constantFrom(...paths), junk)
    .map(([path, value]) =>
      set(cloneDeep(original), path, /^(query|params)/.test(path) ? asText(value) : value)
    );

const withBrokenBody = (parts, bytes) =>
  fc
    .record({
      payload: fc.oneof(
        fc.nat(bytes.length).map(length => bytes.subarray(0, length)),
        fc.uint8Array().map(random => Buffer.from(random)),
        fc.json({ maxDepth: 1 })
      ),
      headers: fc.constantFrom(
        ...Array(4).fill({}),
        { 'content-encoding': 'gzip' },
        ...['text/plain', 'image/png', 'multipart/form-data', 'application/json', ';'].map(
          type => ({
            'content-type': type,
          })
        )
      ),
    })
    .map(({ payload, headers }) => ({
      params: parts.params,
      payload,
      headers: { 'content-type': 'application/json', ...parts.headers, ...headers },
    }));

const malformed = async ({ method, schema }, parts) => {
  const paths = union(
    ['query.team'],
    declaredIn(schema.params, 'params'),
    declaredIn(schema.querystring, 'query'),
    declaredIn(schema.body, 'body'),
    pathsIn(parts.body, 'body')
  );
  if (method === 'GET') return withJunk(parts, paths);
  const bytes = Buffer.from((await parts.payload) ?? JSON.stringify(parts.body));
  return fc.oneof(withJunk(parts, paths), withBrokenBody(parts, bytes));
};

/** A push turns a crash in one change into a refusal, so the log is watched too. */
const startWatched = async () => {
  const crashes = [];
  const stream = { write: line => crashes.push(JSON.parse(line).err?.stack ?? line) };
  const logger = { level: 'error', stream };
  return { ...(await startWithCast({ openStore: STORES.PostgreSQL, logger })), crashes };
};

test('no malformed request to any route gets a 500, or a refusal in another format', async () => {
  const { as, crashes } = await startWatched();
  const faults = [];
  const routes = (await listRoutes()).filter(({ url }) => url !== '/live');
  for (const [seed, route] of routes.entries()) {
    const name = `${route.method} ${route.url}`;
    const [
      {
        answers: [account = 'rep'],
        ...parts
      },
    ] = ROUTE_TABLE[name];
    for (const broken of fc.sample(await malformed(route, parts), { seed, numRuns: RUNS })) {
      const request = await requestFor(name, broken);
      const { statusCode, body } = await as(account).call(...request);
      const isRefusal = statusCode < 500 && /^{"error":{"code":"\w+","message":"./.test(body);
      if (statusCode >= 300 && !isRefusal) faults.push({ request, statusCode, body });
    }
  }
  expect({ crashes, faults }).toEqual({ crashes: [], faults: [] });
});

test('no malformed change to any type crashes a rule or a statement', async () => {
  const { as, crashes } = await startWatched();
  // Set-up records come last, since junk that is accepted there can lock people out.
  const edits = ACTIONS.filter(({ who, fields }) => who.length && fields).reverse();
  for (const [seed, action] of edits.entries()) {
    const paths = union(
      ['id', 'type', 'recordId', 'at', 'after', 'fields'],
      declaredIn(DEFINITIONS[action.type].changeSchema, 'fields'),
      pathsIn(action.fields, 'fields')
    );
    const changes = fc.sample(withJunk(changeFor(action), paths), { seed, numRuns: RUNS * 3 });
    for (const batch of chunk(changes, LIMITS.changesPerPush)) {
      expect(await as(action.who[0]).push(batch)).toHaveLength(batch.length);
    }
  }
  expect(crashes).toEqual([]);
});

test.each(['/sync', '/nowhere', '/%zz'])('a refused upgrade of %s is hung up on', async path => {
  const { app } = await startBackend({ seed: null });
  await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = connect(app.server.address().port, '127.0.0.1');
  socket.write(
    `GET ${path} HTTP/1.1\r\nHost: a\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`
  );

  const signal = AbortSignal.timeout(5000);
  const [[reply]] = await Promise.all(
    ['data', 'end'].map(event => once(socket, event, { signal }))
  ).finally(() => socket.destroy());

  expect(String(reply)).toMatch(/^HTTP\/1.1 40/);
});
