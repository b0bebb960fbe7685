import { MINUTE_MS } from '@dayround/domain';
import times from 'lodash/times.js';

import { emailOf, sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import { eventually } from '../support/eventually.js';
import { NEW_PASSWORD, visitorAt } from '../support/accounts.js';

const EMAIL = emailOf('rep');

let backend;
let visitor;

const statusWith = async (code, email = EMAIL) => (await visitor.enterCode(email, code)).statusCode;
const editRep = fields => backend.as('admin').change('user', sampleId('rep'), fields);

beforeEach(async () => {
  backend = await startBackend();
  visitor = visitorAt(backend);
});

test('a code sets a new password once, signs in, and ends the earlier sign-ins', async () => {
  const earlier = (await visitor.signIn('rep')).json();
  const code = await visitor.getCode(EMAIL);
  const session = (await visitor.enterCode(EMAIL, code)).json();

  expect((await visitor.pull(session)).statusCode).toBe(200);
  expect((await visitor.pull(earlier)).statusCode).toBe(401);
  expect((await visitor.signIn('rep', NEW_PASSWORD)).statusCode).toBe(200);
  expect(await statusWith(code)).toBe(422);
});

test('a code works in any case, and with spaces for its dashes', async () => {
  const code = await visitor.getCode(' REP@dayround.test');
  expect(
    await statusWith(` ${code.toLowerCase().replaceAll('-', ' ')}\n`, 'Rep@Dayround.test ')
  ).toBe(200);
});

test('a password that is too short does not use the code up', async () => {
  const code = await visitor.getCode(EMAIL);
  expect((await visitor.enterCode(EMAIL, code, 'short')).statusCode).toBe(400);
  expect(await statusWith(code)).toBe(200);
});

test('a code lasts an hour', async () => {
  const code = await visitor.getCode(EMAIL);
  backend.clock.advance(60 * MINUTE_MS);
  expect(await statusWith(code)).toBe(422);
});

test("a code works for nobody else, nor after its user's e-mail changes", async () => {
  const code = await visitor.getCode(EMAIL);
  expect(await statusWith(code, emailOf('admin'))).toBe(422);

  await editRep({ email: emailOf('lena') });
  await backend.as('admin').change('user', sampleId('rep2'), { email: EMAIL });
  expect(await statusWith(code, emailOf('lena'))).toBe(422);
  expect(await statusWith(code)).toBe(422);
});

test('asking again cancels no code, and using one cancels them all', async () => {
  const first = await visitor.getCode(EMAIL);
  const second = await visitor.getCode(EMAIL);
  expect(await statusWith(first)).toBe(200);
  expect(await statusWith(second)).toBe(422);
});

test('an unknown or deactivated address gets the usual replies, and no mail', async () => {
  const code = await visitor.getCode(EMAIL);
  await editRep({ active: false });
  const repliesFor = async account =>
    [
      await visitor.askForCode(emailOf(account)),
      await visitor.enterCode(emailOf(account), code),
    ].map(({ statusCode, body }) => ({ statusCode, body }));

  const usual = await repliesFor('manager');
  expect(await repliesFor('nobody')).toEqual(usual);
  expect(await repliesFor('rep')).toEqual(usual);
  await backend.app.close();
  expect(backend.mailbox.map(({ to }) => to)).toEqual([EMAIL, emailOf('manager')]);
});

test('asking for a code is answered before the address is looked up', async () => {
  let finishLookUp;
  jest.spyOn(backend.store, 'find').mockReturnValueOnce(
    new Promise(resolve => {
      finishLookUp = resolve;
    })
  );
  expect((await visitor.askForCode(EMAIL)).statusCode).toBe(202);
  finishLookUp([]);
});

test('strangers can cause three mails an hour at most', async () => {
  const pester = () =>
    Promise.all(times(8, index => visitorAt(backend, `203.0.113.${index}`).askForCode(EMAIL)));
  await pester();
  await eventually(() => expect(backend.mailbox).toHaveLength(3));
  backend.clock.advance(60 * MINUTE_MS);
  await pester();
  await backend.app.close();
  expect(backend.mailbox).toHaveLength(6);
});

test('codes that could not be mailed do not count', async () => {
  const send = jest.spyOn(backend.app.services.mail, 'send').mockRejectedValue(new Error('Down'));
  await Promise.all(times(3, () => visitor.askForCode(EMAIL)));
  await eventually(() => expect(send).toHaveBeenCalledTimes(3));
  send.mockRestore();
  expect(await statusWith(await visitor.getCode(EMAIL))).toBe(200);
});
