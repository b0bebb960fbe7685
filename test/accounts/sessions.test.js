import { DAY_MS, MINUTE_MS } from '@dayround/domain';

import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import { NEW_PASSWORD, visitorAt } from '../support/accounts.js';

let backend;
let visitor;
let session;

const refusalOf = async reply => (await reply).json().error?.code;
const signInAgain = async () => (await visitor.signIn('rep')).json();
const setActive = active => backend.as('admin').change('user', sampleId('rep'), { active });

beforeEach(async () => {
  backend = await startBackend();
  visitor = visitorAt(backend);
  session = await signInAgain();
});

test('an e-mail signs in whatever its case and spaces', async () => {
  const reply = await visitor.post('/auth/login', {
    email: ' Rep@Dayround.TEST ',
    password: PASSWORD,
  });
  expect(reply.json().user).toMatchObject({ id: sampleId('rep'), role: 'rep' });
  expect((await visitor.pull(reply.json())).statusCode).toBe(200);
});

test('a wrong password and an unknown address get the same reply from the same statements', async () => {
  await setActive(false);
  const find = jest.spyOn(backend.store, 'find');
  const attempt = async account => {
    find.mockClear();
    const { statusCode, body } = await visitor.signIn(account, 'not the password');
    return { statusCode, body, reads: find.mock.calls.map(([type]) => type) };
  };
  const known = await attempt('manager');
  expect(known.statusCode).toBe(401);
  expect(await attempt('nobody')).toEqual(known);
  expect(await attempt('rep')).toEqual(known);
});

test('the store holds no password, token or code', async () => {
  const code = await visitor.getCode(emailOf('rep'));
  await visitor.signIn('rep', 'a mistyped secret');
  const tables = await Promise.all(
    ['account', 'token', 'signInCode', 'throttle'].map(type => backend.store.find(type, {}))
  );
  tables.forEach(rows => expect(rows).not.toEqual([]));
  expect(tables[0][0].passwordHash).toMatch(/^\$argon2id\$/);

  const tokens = [session.token, session.refreshToken].map(token => token.split('.')[1]);
  [PASSWORD, 'a mistyped secret', code, code.replaceAll('-', ''), ...tokens].forEach(secret =>
    expect(JSON.stringify(tables)).not.toContain(secret)
  );
});

test('a stored hash does not work as a token, nor one kind of token as the other', async () => {
  const [{ companyId, id }] = await backend.store.find('token', { kind: 'access' });
  expect(await refusalOf(visitor.pull({ token: `${companyId}.${id}` }))).toBe('signInNeeded');
  expect(await refusalOf(visitor.pull({ token: session.refreshToken }))).toBe('signInNeeded');
  expect(await refusalOf(visitor.refresh({ refreshToken: session.token }))).toBe('signInNeeded');
});

test('a token lasts 15 minutes, and refreshing works again after a lost reply', async () => {
  backend.clock.advance(15 * MINUTE_MS);
  expect(await refusalOf(visitor.pull(session))).toBe('signInNeeded');
  await visitor.refresh(session);
  const refreshed = (await visitor.refresh(session)).json();
  expect((await visitor.pull(refreshed)).statusCode).toBe(200);
});

test('a sign-in ends after 60 days without use, and not while it is used', async () => {
  for (const days of [59, 59]) {
    backend.clock.advance(days * DAY_MS);
    expect((await visitor.refresh(session)).statusCode).toBe(200);
  }
  backend.clock.advance(60 * DAY_MS);
  expect(await refusalOf(visitor.refresh(session))).toBe('signInNeeded');
});

test('signing out revokes that sign-in and no other', async () => {
  const other = await signInAgain();
  await visitor.post('/auth/logout', { refreshToken: session.refreshToken });
  expect(await refusalOf(visitor.pull(session))).toBe('signInNeeded');
  expect(await refusalOf(visitor.refresh(session))).toBe('signInNeeded');
  expect((await visitor.pull(other)).statusCode).toBe(200);
});

test('deactivation ends access at once, and reactivation revives no token', async () => {
  await setActive(false);
  expect(await refusalOf(visitor.pull(session))).toBe('deactivated');
  expect(await refusalOf(visitor.refresh(session))).toBe('deactivated');
  expect(await refusalOf(visitor.signIn('rep'))).toBe('deactivated');

  await setActive(true);
  expect(await refusalOf(visitor.refresh(session))).toBe('signInNeeded');
  expect((await visitor.pull(await signInAgain())).statusCode).toBe(200);
});

test('changing the password ends the other sign-ins and cancels codes', async () => {
  const other = await signInAgain();
  const code = await visitor.getCode(emailOf('rep'));
  expect((await visitor.changePassword(session, PASSWORD)).statusCode).toBe(200);

  expect((await visitor.refresh(session)).statusCode).toBe(200);
  expect(await refusalOf(visitor.pull(other))).toBe('signInNeeded');
  expect(await refusalOf(visitor.refresh(other))).toBe('signInNeeded');
  expect(await refusalOf(visitor.enterCode(emailOf('rep'), code))).toBe('invalid');
  expect(await refusalOf(visitor.signIn('rep'))).toBe('wrongPassword');
  expect((await visitor.signIn('rep', NEW_PASSWORD)).statusCode).toBe(200);
});

test('a password changes only with the current one, and only to eight characters or more', async () => {
  expect((await visitor.changePassword(session, 'a guess')).json().error).toMatchObject({
    code: 'invalid',
    field: 'currentPassword',
  });
  expect((await visitor.changePassword(session, PASSWORD, 'short')).json().error).toMatchObject({
    message: 'Password needs at least 8 characters',
  });
  expect((await visitor.signIn('rep')).statusCode).toBe(200);
});

test('a sign-in under way when the password changes is refused', async () => {
  const { save } = backend.store;
  jest.spyOn(backend.store, 'save').mockImplementationOnce(async (...firstToken) => {
    await visitor.changePassword(session, PASSWORD);
    return save(...firstToken);
  });
  expect(await refusalOf(visitor.signIn('rep'))).toBe('wrongPassword');
});

test('a password with accents works however the keyboard composes them', async () => {
  await visitor.changePassword(session, PASSWORD, 'contraseña'.normalize('NFD'));
  expect((await visitor.signIn('rep', 'contraseña'.normalize('NFC'))).statusCode).toBe(200);
});
