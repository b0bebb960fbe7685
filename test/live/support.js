import { newId } from '@dayround/domain';
import { createCompany, hashPassword, setPassword } from '@dayround/server';
import sharp from 'sharp';

import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { selectIsSyncing, selectOutbox, threadFieldsFor, threadIdFor } from '../../src/selectors';
import { eventually } from '../support/eventually.js';
import { createPhone } from '../support/phone.js';

export const AWKWARD_TEXT = " 👩🏽‍⚕️ خصم ١٢٪\n<b>&amp;</b> {name} '; -- ";

export const TEAM = { managerId: sampleId('manager') };
export const to = account => ({ userId: sampleId(account) });

export const postFields = overrides => ({
  competitorName: 'Halden Labs',
  category: 'price',
  text: 'Down 12% at the chains',
  ...overrides,
});

export const picture = (width = 80, height = 60) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } });

/** A photo as the stand-in picker gives it. */
export const pickedUri = async (bytes = picture().jpeg().toBuffer()) =>
  `data:image/jpeg;base64,${(await bytes).toString('base64')}`;

/** Sends messages, each a text or a message's fields, through the HTTP API. Resolves to the thread's id. */
export const write = async (backend, account, address, ...messages) => {
  const threadId = threadIdFor(sampleId(account), address);
  const results = await backend.as(account).push([
    { type: 'thread', recordId: threadId, fields: threadFieldsFor(sampleId(account), address) },
    ...messages.map(message => ({
      type: 'message',
      fields: { threadId, ...(message.text ? message : { text: message }) },
    })),
  ]);
  const { error } = results.find(result => result.error) ?? {};
  if (error) throw new Error(error.message);
  return threadId;
};

/** Founds a second company, and resolves to a client for its admin. */
export const strangerTo = async backend => {
  const { services } = backend.app;
  const admin = await createCompany(services, {
    company: { id: newId(), name: 'Another Company', timeZone: 'UTC' },
    admin: { name: 'A Stranger', email: emailOf('stranger') },
  });
  await setPassword(services, admin, await hashPassword(PASSWORD));
  return backend.as('stranger');
};

export const untilIdle = phone =>
  eventually(() =>
    expect([phone.select(selectIsSyncing), phone.select(selectOutbox)]).toEqual([false, []])
  );

/** A phone that syncs by itself, once the server has admitted its socket. `nudges` lists the stamps it was sent since. */
export const livePhone = async (backend, account, overrides) => {
  const phone = createPhone(backend, { isAutomatic: true, ...overrides });
  const { openSocket } = phone.services;
  Object.assign(phone, { nudges: [], sockets: [] });
  phone.services.openSocket = url => {
    const socket = openSocket(url);
    const watched = { send: socket.send, close: socket.close };
    socket.onopen = () => watched.onopen?.();
    socket.onclose = event => watched.onclose?.(event);
    socket.onmessage = event => phone.nudges.push(event.data) && watched.onmessage?.(event);
    phone.sockets.push(url);
    return watched;
  };
  await phone.signIn(account);
  await eventually(() => expect(phone.nudges).not.toEqual([]));
  await untilIdle(phone);
  phone.nudges.length = 0;
  phone.link.requests.length = 0;
  return phone;
};

export const routesCalledBy = phone => phone.link.requests.map(({ route }) => route);
