import { request as httpRequest } from 'node:http';
import { gzipSync } from 'node:zlib';

import { DAY_MS, LIMITS, MINUTE_MS, toIso } from '@dayround/domain';
import map from 'lodash/map.js';
import range from 'lodash/range.js';

import { RecordActions } from '../../src/actions';
import { selectOutbox } from '../../src/selectors';
import { startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { CLINIC, physicianFields, submittedVisitFields } from '../support/records.js';
import { startServerProcess } from '../support/serverProcess.js';
import { addPhysician, post, signInTo, startDatabase, until } from './remote.js';

const GZIP = { 'content-encoding': 'gzip' };
const MEGABYTE = 1024 * 1024;

const pushOf = changes => `{"sentAt":"${toIso(Date.now())}","changes":[${changes}]}`;
const nested = depth => '['.repeat(depth) + ']'.repeat(depth);

const statusesOf = async (count, request) => {
  const statuses = [];
  for (const index of range(count)) statuses.push((await request(index)).statusCode);
  return statuses;
};

describe('bodies', () => {
  test('are taken up to each limit, and refused past it with the reason', async () => {
    const rep = (await startBackend()).as('rep');
    const send = async (payload, headers, url = '/sync') => {
      const reply = await rep.call('POST', url, {
        payload,
        headers: { 'content-type': 'application/json', ...headers },
      });
      return [reply.statusCode, reply.json().error?.message].join(' ').trim();
    };
    const ofSize = bytes => pushOf('').padEnd(bytes);
    const ofLength = length => pushOf(Array(length).fill('{}'));

    expect(await send(ofSize(LIMITS.bodyBytes))).toBe('200');
    expect(await send(ofSize(LIMITS.bodyBytes + 1))).toMatch(/^413 .* too large/);
    expect(await send(gzipSync(ofSize(LIMITS.bodyBytes)), GZIP)).toBe('200');
    expect(await send(gzipSync(ofSize(LIMITS.bodyBytes + 1)), GZIP)).toMatch(/^413 .* too large/);
    expect(await send(gzipSync(ofSize(0)).subarray(0, 20), GZIP)).toMatch(/^400 .* whole/);
    expect(await send(pushOf(nested(14)))).toBe('200');
    expect(await send(pushOf(nested(15)))).toMatch(/^413 .* 16 deep/);
    expect(await send(pushOf(JSON.stringify(`\\"${nested(99)}`)))).toBe('200');
    expect(await send(ofLength(LIMITS.changesPerPush))).toBe('200');
    expect(await send(ofLength(LIMITS.changesPerPush + 1))).toMatch(/^400 .* at most 1000/);
    expect(await send(ofLength(MEGABYTE))).toMatch(/^413 .* 200000 values/);
    expect(await send(ofSize(16 * 1024 + 1), {}, '/auth/login')).toMatch(/^413/);
  });

  test('may hold one overlong text without holding up the other changes', async () => {
    const results = await (await startBackend()).as('rep').push(
      [LIMITS.nameLength + 1, LIMITS.nameLength].map(length => ({
        type: 'physician',
        fields: physicianFields({ name: '😀'.repeat(length) }),
      }))
    );
    expect(results).toMatchObject([
      { status: 422, error: { field: 'name', message: 'Name can have at most 200 characters' } },
      { status: 200 },
    ]);
  });

  test('that would swell in memory are refused, many at once, by a server with a small heap', async () => {
    const { databaseUrl } = await startDatabase();
    const server = await startServerProcess({
      databaseUrl,
      nodeFlags: ['--max-old-space-size=128'],
    });
    const { headers } = await signInTo(server, 'rep');
    const bodies = [
      Buffer.concat(Array(2000).fill(gzipSync(Buffer.alloc(MEGABYTE, ' ')))),
      gzipSync(pushOf(nested(2 * MEGABYTE))),
      gzipSync(pushOf(`[${Array(1.5 * MEGABYTE).fill('{}')}]`)),
    ];

    const replies = await Promise.all(
      range(12).map(index => post(server, '/sync', bodies[index % 3], { ...headers, ...GZIP }))
    );

    expect(map(replies, 'status')).toEqual(Array(12).fill(413));
    expect((await post(server, '/sync', pushOf(''), headers)).status).toBe(200);
  });
});

test('one user cannot have more than 64 MB under way, and abandoned uploads stop counting', async () => {
  const { app, as } = await startBackend();
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const headers = {
    ...(await signInTo({ url }, 'rep')).headers,
    'content-type': 'application/json',
    'content-length': LIMITS.bodyBytes,
  };
  const statusFor = async account =>
    (await as(account).call('POST', '/sync', { body: JSON.parse(pushOf('')) })).statusCode;

  const stalled = range(13).map(() => httpRequest(`${url}/sync`, { method: 'POST', headers }));
  stalled.forEach(upload => upload.on('error', () => {}).write('{'));
  await until(async () => (await statusFor('rep')) === 429);
  expect(await statusFor('rep2')).toBe(200);

  stalled.forEach(upload => upload.destroy());
  await until(async () => (await statusFor('rep')) === 200);
  const packed = {
    payload: gzipSync(pushOf('')),
    headers: { ...GZIP, 'content-type': 'application/json' },
  };
  expect(await statusesOf(20, () => as('rep').call('POST', '/sync', packed))).not.toContain(429);
});

describe('the request rate', () => {
  const forwardedFor = (app, address) =>
    app.inject({ url: '/sync', headers: { 'x-forwarded-for': address } });

  test('is limited per person, so one cannot use up the share of an office', async () => {
    const { app, as } = await startBackend({ requestsPerMinute: 3 });
    await as('rep2').pull();

    expect(await statusesOf(4, () => as('rep').call('GET', '/sync'))).toEqual([200, 200, 200, 429]);
    expect(await statusesOf(2, () => app.inject('/sync'))).toEqual([401, 429]);
    expect((await as('rep2').call('GET', '/sync')).statusCode).toBe(200);
    const refusal = await as('rep').call('GET', '/sync');
    expect(refusal.json().error.code).toBe('tooManyRequests');
    expect(Number(refusal.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('goes by a forwarded address only when a trusted proxy gives it', async () => {
    const options = { seed: null, requestsPerMinute: 1 };
    const { app: direct } = await startBackend(options);
    const { app: proxied } = await startBackend({ ...options, trustProxy: '127.0.0.1' });

    expect(await statusesOf(2, n => forwardedFor(direct, `192.0.2.${n}`))).toEqual([401, 429]);
    expect(await statusesOf(2, n => forwardedFor(proxied, `192.0.2.${n}`))).toEqual([401, 401]);
    expect(await statusesOf(2, n => forwardedFor(proxied, `192.0.2.${n + 2}, 192.0.2.9`))).toEqual([
      401, 429,
    ]);
  });
});

test('a phone that was offline for a month drains in one sync, meeting no limit', async () => {
  const backend = await startBackend();
  const statuses = [];
  backend.app.addHook('onResponse', async (_, reply) => {
    statuses.push(reply.statusCode);
  });
  const phone = await signedInPhone(backend, 'rep');
  const physicians = range(12).map(index => ({
    id: addPhysician(phone, `Dr ${index}`),
    ...CLINIC,
  }));
  const nextSteps = '語'.repeat(LIMITS.textLength);

  range(31).forEach(() => {
    backend.clock.advance(DAY_MS);
    const now = backend.clock.now();
    const reports = physicians.map(physician =>
      submittedVisitFields(physician, { nextSteps }, now)
    );
    const ids = phone.dispatch(
      RecordActions.saveAll(
        reports.map(report => ({ type: 'visit', fields: { ...report, state: 'pending' } }))
      )
    );
    [{ nextSteps }, { state: 'submitted' }].forEach(fields =>
      phone.dispatch(RecordActions.saveAll(ids.map(id => ({ type: 'visit', id, fields }))))
    );
  });
  backend.clock.advance(MINUTE_MS);
  expect(phone.select(selectOutbox).length).toBeGreaterThan(LIMITS.changesPerPush);

  expect(await phone.sync()).toBeNull();

  expect(statuses.filter(status => status !== 200)).toEqual([401]);
  expect(await backend.store.find('visit', { state: 'submitted', flag: 'none' })).toHaveLength(
    31 * 12
  );
});
