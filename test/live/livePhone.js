import { selectIsSyncing, selectOutbox } from '../../src/selectors';
import { eventually } from '../support/eventually.js';
import { createPhone } from '../support/phone.js';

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
