import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';

import { MINUTE_MS } from '@dayround/domain';
import axios from 'axios';
import { WebSocket } from 'ws';

import { sampleId } from '../../dev/sample/company.js';
import { opened, socketsOver } from '../../dev/standIns/socket.js';
import { createSwitch } from '../../dev/standIns/switch.js';
import { MessageActions, RecordActions } from '../../src/actions';
import { selectMessagesIn, threadIdFor } from '../../src/selectors';
import { visitorAt } from '../support/accounts.js';
import { STORES, startBackend } from '../support/backend.js';
import { afterTest } from '../support/cleanup.js';
import { eventually } from '../support/eventually.js';
import { injectSocket } from '../support/liveServices.js';
import { signedInPhone } from '../support/phone.js';
import { physicianFields } from '../support/records.js';
import { startServerProcess } from '../support/serverProcess.js';
import { livePhone, routesCalledBy, untilIdle } from './livePhone.js';
import { to, write } from './records.js';

// Shorter than the 30 s between polls, so only a nudge can have brought the change.
const soon = expectation => eventually(expectation, 15000);

const textsOn = phone => phone.all('message').map(({ text }) => text);

const signedInSocket = async (backend, account) => {
  const { token, refreshToken } = (await visitorAt(backend).signIn(account)).json();
  const socket = await injectSocket(backend.app);
  socket.send(JSON.stringify({ token }));
  await once(socket, 'message');
  return { refreshToken, closeCode: once(socket, 'close').then(([code]) => code) };
};

test('a change nudges the phones that carry it, and no others', async () => {
  const backend = await startBackend();
  const [manager, outsider] = [
    await livePhone(backend, 'manager'),
    await livePhone(backend, 'rep2'),
  ];

  const { id } = await backend.as('rep').create('physician', physicianFields());

  await soon(() => expect(manager.get('physician', id)).toBeDefined());
  expect(routesCalledBy(manager)).toEqual(['GET /sync']);
  expect(outsider.nudges).toEqual([]);
});

test('an edit costs its own phone one push and one pull', async () => {
  const phone = await livePhone(await startBackend(), 'rep');

  phone.dispatch(RecordActions.create('physician', physicianFields()));

  await soon(() => expect(phone.nudges).toHaveLength(1));
  await untilIdle(phone);
  await pause(100);
  expect(routesCalledBy(phone)).toEqual(['POST /sync', 'GET /sync']);
});

test('a nudge does not send what is still being typed', async () => {
  const backend = await startBackend();
  const { id } = await backend.as('rep').create('physician', physicianFields());
  await backend.as('manager').pull();
  const phone = await livePhone(backend, 'rep');

  phone.dispatch(RecordActions.update('physician', id, { clinic: 'St A' }, { isTyping: true }));
  await write(backend, 'manager', to('rep'), 'Hello');
  await soon(() => expect(phone.nudges).toHaveLength(1));
  await pause(100);

  expect(routesCalledBy(phone)).toEqual([]);
});

test('a representative who is moved hears the new territory and no longer the old', async () => {
  const backend = await startBackend();
  const phone = await livePhone(backend, 'newrep');
  const moveTo = async territory => {
    const territoryId = sampleId(territory);
    await backend.as('admin').change('user', sampleId('newrep'), { territoryId });
    await soon(() => expect(phone.get('user', sampleId('newrep'))).toMatchObject({ territoryId }));
  };
  await moveTo('north');
  await moveTo('central');
  phone.nudges.length = 0;

  await backend.as('rep2').create('physician', physicianFields());
  const { id } = await backend.as('rep').create('physician', physicianFields());

  await soon(() => expect(phone.get('physician', id)).toBeDefined());
  expect(phone.nudges).toHaveLength(1);
});

test.each([
  ['no JSON', 'hello', 4400],
  ['no token', '{}', 4422],
  ['an unknown token', '{"token":"guess"}', 4401],
])('a greeting with %s is hung up on', async (_, greeting, code) => {
  const socket = await injectSocket((await startBackend()).app);
  socket.send(greeting);
  expect((await once(socket, 'close'))[0]).toBe(code);
});

test('deactivating a user closes their socket', async () => {
  const backend = await startBackend();
  const { closeCode } = await signedInSocket(backend, 'rep');
  await backend.as('admin').change('user', sampleId('rep'), { active: false });
  expect(await closeCode).toBe(4401);
});

test('the heartbeat closes the socket of a user who signed out', async () => {
  const backend = await startBackend();
  const intervals = jest.spyOn(global, 'setInterval');
  afterTest(() => intervals.mockRestore());
  const { refreshToken, closeCode } = await signedInSocket(backend, 'rep');
  const [beat] = intervals.mock.lastCall;

  await backend.app.inject({ method: 'POST', url: '/auth/logout', body: { refreshToken } });
  beat();

  expect(await closeCode).toBe(4401);
});

test('a phone whose token expired renews it and is heard again', async () => {
  const backend = await startBackend();
  const phone = await livePhone(backend, 'rep');

  backend.clock.advance(16 * MINUTE_MS);
  const { id } = await backend.as('admin').create('territory', { name: 'West' });
  await soon(() => expect(phone.get('territory', id)).toBeDefined());
  await write(backend, 'manager', to('rep'), 'Hello');

  await soon(() => expect(textsOn(phone)).toEqual(['Hello']));
});

test('a dropped socket reconnects and brings what it missed', async () => {
  const backend = await startBackend();
  const phone = await livePhone(backend, 'rep');

  backend.app.websocketServer.clients.forEach(socket => socket.close());
  await write(backend, 'manager', to('rep'), 'Hello');

  await soon(() => expect(textsOn(phone)).toEqual(['Hello']));
  expect(phone.sockets).toEqual(['wss://localhost/live', 'wss://localhost/live']);
});

test('where sockets are blocked, sync works and the attempts are spaced out', async () => {
  const backend = await startBackend();
  const attempts = [];
  const block = () =>
    Promise.reject(new Error(`Attempt ${attempts.push(performance.now())} was blocked`));
  const openSocket = socketsOver(createSwitch(), block);
  const phone = await signedInPhone(backend, 'rep', { isAutomatic: true, openSocket });

  await write(backend, 'manager', to('rep'), 'Hello');
  await phone.sync();
  await soon(() => expect(attempts.length).toBeGreaterThan(1));

  expect(textsOn(phone)).toEqual(['Hello']);
  expect(attempts[1] - attempts[0]).toBeGreaterThan(900);
});

test('messages written offline reach an untouched phone on another server process', async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL });
  const phoneOnOwnServer = async account => {
    const server = await startServerProcess(backend.store);
    const signal = createSwitch();
    const phone = await livePhone(backend, account, {
      serverUrl: server.url,
      allowsPlainHttp: true,
      httpAdapter: config =>
        signal.isOn() ? axios.getAdapter('http')(config) : Promise.reject(new Error('Offline')),
      network: signal,
      openSocket: socketsOver(signal, url => opened(new WebSocket(url))),
    });
    return { ...phone, server, signal };
  };
  const [sender, receiver] = await Promise.all(['rep', 'manager'].map(phoneOnOwnServer));
  const texts = ['One', 'Two', 'Three'];

  sender.signal.turn(false);
  texts.forEach(text => sender.dispatch(MessageActions.send(to('manager'), text)));
  expect(await sender.sync()).toMatchObject({ code: 'unreachable' });
  sender.signal.turn(true);

  const threadId = threadIdFor(sampleId('rep'), to('manager'));
  await soon(() =>
    expect(receiver.select(selectMessagesIn, threadId).map(({ text }) => text)).toEqual(texts)
  );
  expect(receiver.nudges).toHaveLength(1);
  expect(receiver.server.output()).not.toContain(receiver.session.getState().account.token);
});
