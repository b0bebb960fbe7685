import { EventEmitter, once } from 'node:events';

import { DAY_MS } from '@dayround/domain';
import times from 'lodash/times.js';

import { emailOf, sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { eventually } from '../support/eventually.js';
import { codeIn, visitorAt } from '../support/accounts.js';

const person = account => ({ name: `Ana ${account}`, email: emailOf(account), role: 'manager' });

const startCompany = async options => {
  const backend = await startBackend(options);
  const admin = backend.as('admin');
  return {
    ...backend,
    admin,
    send: jest.spyOn(backend.app.services.mail, 'send'),
    add: (...accounts) =>
      admin.push(accounts.map(account => ({ type: 'user', fields: person(account) }))),
    resend: userIds => admin.call('POST', '/invitations', { body: { userIds } }),
    expectInvitation: (account, invitation) =>
      eventually(async () =>
        expect(await backend.store.find('user', { email: emailOf(account) })).toMatchObject([
          { invitation },
        ])
      ),
    join: letter => visitorAt(backend).enterCode(letter.to, codeIn(letter)),
  };
};

test('a new user is mailed a code that lets them join within a week', async () => {
  const { add, expectInvitation, mailbox, clock, join } = await startCompany({
    publicUrl: 'https://crm.example.com',
  });
  await add('prompt', 'late');
  await expectInvitation('late', 'sent');
  expect(mailbox[0]).toEqual({
    to: emailOf('prompt'),
    subject: 'Join Meridale Pharma on Dayround',
    text: expect.stringContaining('https://crm.example.com'),
  });

  clock.advance(6 * DAY_MS);
  expect((await join(mailbox[0])).json().user).toMatchObject(person('prompt'));
  await expectInvitation('prompt', 'accepted');
  clock.advance(DAY_MS);
  expect((await join(mailbox[1])).statusCode).toBe(422);
});

test('with mail down the user is still created, and the admin sees it and can resend', async () => {
  const { admin, send, resend, expectInvitation, mailbox, join } = await startCompany();
  send.mockRejectedValueOnce(new Error('Connection refused'));
  const { id } = await admin.create('user', person('ana'));
  await expectInvitation('ana', 'failed');
  expect((await admin.pull()).records.user).toContainEqual(
    expect.objectContaining({ id, invitation: 'failed' })
  );

  await resend([id, sampleId('rep')]);
  await expectInvitation('ana', 'sent');
  await expectInvitation('rep', 'accepted');
  expect(mailbox).toHaveLength(1);
  expect((await join(mailbox[0])).statusCode).toBe(200);
});

test('an address that the mail server refuses holds up no other', async () => {
  const { add, send, expectInvitation } = await startCompany();
  send.mockRejectedValueOnce(Object.assign(new Error('No such user'), { responseCode: 550 }));
  await add('mistyped', 'ana');
  await expectInvitation('mistyped', 'failed');
  await expectInvitation('ana', 'sent');
});

test('an e-mail corrected while its invitation is going out gets its own', async () => {
  const { admin, send, expectInvitation, mailbox, join } = await startCompany();
  const id = sampleId('ana');
  send.mockImplementationOnce(async letter => {
    await admin.change('user', id, { email: emailOf('ana') });
    mailbox.push(letter);
  });
  await admin.change('user', id, person('mistyped'));
  await expectInvitation('ana', 'sent');

  expect(mailbox.map(({ to }) => to)).toEqual([emailOf('mistyped'), emailOf('ana')]);
  expect((await join({ ...mailbox[0], to: emailOf('ana') })).statusCode).toBe(422);
  expect((await join(mailbox[1])).statusCode).toBe(200);
});

test('an inactive user is invited only when activated', async () => {
  const { admin, add, expectInvitation, mailbox } = await startCompany();
  const { id } = await admin.create('user', { ...person('later'), active: false });
  await add('now');
  await expectInvitation('now', 'sent');
  expect(mailbox).toHaveLength(1);

  await admin.change('user', id, { active: true });
  await expectInvitation('later', 'sent');
});

test('200 users get one mail each, after the reply and before the server closes', async () => {
  const { app, store, admin, add, send, mailbox } = await startCompany({
    openStore: STORES.PostgreSQL,
  });
  const mailServer = new EventEmitter();
  const answering = once(mailServer, 'answer');
  send.mockImplementation(letter => answering.then(() => mailbox.push(letter)));
  const accounts = times(200, index => `person${index}`);
  const results = await add(...accounts);
  await admin.change('user', results.at(-1).record.id, { name: 'Edited while waiting' });
  expect(mailbox).toEqual([]);

  mailServer.emit('answer');
  await app.close();
  expect(mailbox.map(({ to }) => to).sort()).toEqual(accounts.map(emailOf).sort());
  expect(await store.find('user', { invitation: 'sent' })).toHaveLength(200);
});
