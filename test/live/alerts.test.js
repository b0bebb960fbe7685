import times from 'lodash/times.js';

import { sampleId } from '../../dev/sample/company.js';
import { MessageActions, RecordActions } from '../../src/actions';
import { startBackend } from '../support/backend.js';
import {
  northOfClinic,
  orderFor,
  physicianFields,
  submittedVisitFields,
} from '../support/records.js';
import { livePhone } from './livePhone.js';
import { TEAM, to, write } from './records.js';

const alertsAfterSync = async phone => {
  await phone.sync();
  return phone.services.alerts.shown().map(({ title, body }) => `${title} | ${body}`);
};

const start = async () => {
  const backend = await startBackend();
  const physician = await backend.as('rep').create('physician', physicianFields());
  return { backend, physician, phone: await livePhone(backend, 'rep') };
};

test('new messages raise one alert for each thread, but not for the one that is open', async () => {
  const { backend, phone } = await start();
  const openId = await write(backend, 'rep', to('newrep'), 'From my other phone');
  phone.dispatch(MessageActions.watched(openId));

  await write(backend, 'newrep', to('rep'), 'Seen at once');
  await write(backend, 'rep2', TEAM, 'Lunch?');
  await phone.sync();
  await write(backend, 'manager', to('rep'), 'Call me');
  await write(backend, 'manager', to('rep'), 'Now, please');

  expect(await alertsAfterSync(phone)).toEqual([
    'Marta Ibáñez’s team | Omar Said: Lunch?',
    'Marta Ibáñez (2 messages) | Now, please',
  ]);
});

test('an alert goes once its thread is read on another phone, and all go at sign-out', async () => {
  const { backend, phone } = await start();
  await write(backend, 'rep2', to('rep'), 'Lunch?');
  const threadId = await write(backend, 'manager', to('rep'), 'Call me');
  await phone.sync();

  const readUpTo = phone.all('message').at(-1).receivedAt;
  await backend.as('rep').create('threadRead', { threadId, readUpTo });
  expect(await alertsAfterSync(phone)).toEqual(['Omar Said | Lunch?']);

  await phone.session.signOut();
  expect(phone.services.alerts.shown()).toEqual([]);
});

test('history raises none, on a first sync or on joining a team', async () => {
  const backend = await startBackend();
  await write(backend, 'manager', TEAM, 'Before you joined');
  await write(backend, 'manager', to('otherrep'), 'Before you signed in');
  const phone = await livePhone(backend, 'otherrep');

  await backend.as('admin').change('user', sampleId('otherrep'), TEAM);

  expect(await alertsAfterSync(phone)).toEqual([]);
  expect(phone.all('message')).toHaveLength(2);
});

test('a routine sync is silent, and work done offline is reported once delivered', async () => {
  const { phone, physician } = await start();
  phone.dispatch(RecordActions.update('physician', physician.id, { clinic: 'Online' }));
  expect(await alertsAfterSync(phone)).toEqual([]);

  phone.connection.turn(false);
  phone.dispatch(RecordActions.create('visit', submittedVisitFields(physician)));
  phone.dispatch(MessageActions.send(to('manager'), 'Done'));
  expect(await alertsAfterSync(phone)).toEqual([]);
  phone.connection.turn(true);

  expect(await alertsAfterSync(phone)).toEqual([
    '2 changes sent | What you did offline has reached the server.',
  ]);
});

test('a decision is reported, and so is the edit that it overtook', async () => {
  const { backend, phone, physician } = await start();
  const id = phone.dispatch(RecordActions.create('orderRequest', orderFor(physician.id)));
  await phone.sync();

  phone.connection.turn(false);
  await backend.as('manager').change('orderRequest', id, { status: 'rejected', note: 'No stock' });
  phone.dispatch(RecordActions.update('orderRequest', id, { note: 'Urgent' }));
  phone.connection.turn(true);

  expect(await alertsAfterSync(phone)).toEqual([
    expect.stringMatching(/^1 change was refused \| \w/),
    'Order rejected | Dr Amal Haddad · No stock',
  ]);
});

test("a review is told to the visit's author alone", async () => {
  const { backend, phone, physician } = await start();
  const far = submittedVisitFields(physician, { checkInLat: northOfClinic(500).lat });
  const id = phone.dispatch(RecordActions.create('visit', far));
  await phone.sync();
  const admin = await livePhone(backend, 'admin');

  await backend.as('manager').change('visit', id, { flagReview: 'accepted' });

  expect(await alertsAfterSync(phone)).toEqual(['Flagged visit accepted | Dr Amal Haddad']);
  expect(await alertsAfterSync(admin)).toEqual([]);
});

test('many decisions at once share an alert', async () => {
  const { backend, phone, physician } = await start();
  const ids = times(5, () =>
    phone.dispatch(RecordActions.create('orderRequest', orderFor(physician.id)))
  );
  await phone.sync();

  const fields = { status: 'approved' };
  await backend
    .as('manager')
    .push(ids.map(recordId => ({ type: 'orderRequest', recordId, fields })));

  expect(await alertsAfterSync(phone)).toEqual(['5 decisions on your work | Order approved']);
});
