import { MINUTE_MS, newId } from '@dayround/domain';
import { openPostgresStore } from '@dayround/server';
import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { PASSWORD, emailOf } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { afterTest } from '../support/cleanup.js';
import { NEW_PASSWORD, visitorAt } from '../support/accounts.js';

const OFFICE = '192.0.2.1';
const ELSEWHERE = '198.51.100.7';

const statusesOf = async (count, request) =>
  countBy(await Promise.all(times(count, request)), 'statusCode');
const guessPasswords = (visitor, account, count) =>
  statusesOf(count, index => visitor.signIn(account, `guess ${index}`, newId()));
const guessCode = (visitor, account) => visitor.enterCode(emailOf(account), 'BBBB-BBBB-BBBB');

describe('on one server', () => {
  let backend;
  let office;

  beforeEach(async () => {
    backend = await startBackend();
    office = visitorAt(backend, OFFICE);
  });

  test.each(['rep', 'nobody'])('ten wrong passwords for %s stop further tries', async account => {
    expect(await guessPasswords(office, account, 12)).toEqual({ 401: 10, 429: 2 });
    expect((await office.signIn(account)).json().error.code).toBe('tooManyRequests');
    backend.clock.advance(15 * MINUTE_MS);
    expect((await office.signIn(account, 'one more')).statusCode).toBe(401);
  });

  test('a stranger locks out neither the user nor the office that they sit in', async () => {
    const ownPhone = newId();
    await office.signIn('rep', PASSWORD, ownPhone);
    await guessPasswords(office, 'rep', 10);

    expect((await office.signIn('rep2')).statusCode).toBe(200);
    expect((await office.signIn('rep', PASSWORD, ownPhone)).statusCode).toBe(200);
    expect((await visitorAt(backend, ELSEWHERE).signIn('rep')).statusCode).toBe(200);
    expect((await office.signIn('rep', PASSWORD, newId())).statusCode).toBe(429);
  });

  test('right passwords never count, even all at once', async () => {
    expect(await statusesOf(12, () => office.signIn('rep'))).toEqual({ 200: 12 });
  });

  test('the addresses of one IPv6 network share an allowance', async () => {
    const fromEach = index => guessCode(visitorAt(backend, `2001:db8::${index + 1}`), 'rep');
    expect(await statusesOf(12, fromEach)).toEqual({ 422: 10, 429: 2 });
  });

  test.each([
    ['many networks at one user', index => [`203.0.113.${index}`, 'rep']],
    ['one network at many users', index => [OFFICE, `person${index}`]],
  ])('guesses from %s shrink the allowance without ending it', async (_, guesser) => {
    await statusesOf(100, index => {
      const [address, account] = guesser(index);
      return guessCode(visitorAt(backend, address), account);
    });
    expect((await office.signIn('rep')).statusCode).toBe(200);
    expect(await guessPasswords(office, 'rep', 3)).toEqual({ 401: 2, 429: 1 });
  });

  test("guessing at codes is stopped, and does not spoil the user's", async () => {
    const code = await office.getCode(emailOf('rep'));
    const stranger = visitorAt(backend, ELSEWHERE);
    expect(await statusesOf(12, () => guessCode(stranger, 'rep'))).toEqual({ 422: 10, 429: 2 });
    expect((await stranger.enterCode(emailOf('rep'), code)).statusCode).toBe(429);
    expect((await office.enterCode(emailOf('rep'), code)).statusCode).toBe(200);
  });

  test('someone who used up their tries can still choose a new password', async () => {
    await guessPasswords(office, 'rep', 10);
    await office.enterCode(emailOf('rep'), await office.getCode(emailOf('rep')));
    expect((await office.signIn('rep', NEW_PASSWORD)).statusCode).toBe(200);
  });

  test('a token gives no more guesses at the current password', async () => {
    const session = (await office.signIn('rep')).json();
    const guess = index => office.changePassword(session, `guess ${index}`);
    expect(await statusesOf(11, guess)).toEqual({ 422: 10, 429: 1 });
  });
});

test('two servers on PostgreSQL share the allowance, and spend a code once', async () => {
  const first = await startBackend({ openStore: STORES.PostgreSQL });
  const store = await openPostgresStore(first.store.databaseUrl);
  afterTest(store.close);
  const second = await startBackend({ openStore: () => store, seed: null });
  const either = index => visitorAt(index % 2 ? second : first);

  const guess = index => either(index).signIn('rep', `guess ${index}`);
  expect(await statusesOf(16, guess)).toEqual({ 401: 10, 429: 6 });

  const code = await either(0).getCode(emailOf('rep'));
  const spend = index => either(index).enterCode(emailOf('rep'), code);
  expect(await statusesOf(6, spend)).toEqual({ 200: 1, 422: 5 });
});
