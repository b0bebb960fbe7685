import { ensureSchema, fields, toIso } from '@dayround/domain';

import { identify } from '../auth/sessions.js';

const { id, optional, shape, shortText } = fields;

const GREETING = shape({ token: shortText, team: optional(id) }, ['token']);
// Well under the minute after which proxies close an idle connection.
const HEARTBEAT_MS = 25000;
// Close codes from 4000 are the application's. Ours add the HTTP status of the refusal.
const CLOSE_CODES_FROM = 4000;

const statusOf = error => error.status ?? (error instanceof SyntaxError ? 400 : 500);

/**
 * Serves one phone. It sends `{ token, team? }`, and again whenever either changes. It is sent the
 * company's latest stamp, and from then on the stamp of each commit that concerns it.
 */
export const serveSocket = (services, switchboard, socket) => {
  let greeting;
  let isAnswering = true;
  let admitting = Promise.resolve();
  let isQueued = false;

  const refuse = error => {
    switchboard.leave(phone);
    socket.close(CLOSE_CODES_FROM + statusOf(error));
  };

  const identifyGreeter = async () => {
    const sent = JSON.parse(greeting);
    ensureSchema(GREETING, sent);
    return identify(services, 'access', sent.token, sent.team);
  };

  const admit = async () => {
    isQueued = false;
    const caller = await identifyGreeter();
    if (socket.readyState !== socket.OPEN) return;
    switchboard.leave(phone);
    phone.caller = caller;
    switchboard.join(phone);
    // Read after joining, so that it covers whatever was committed while the phone was not listed.
    const [{ stamp }] = await services.store.find('clock', { companyId: caller.clock.companyId });
    phone.nudge(stamp);
  };

  const phone = {
    caller: null,
    nudge: stamp => socket.send(toIso(stamp)),
    readmit: () => {
      if (!isQueued) admitting = admitting.then(admit).catch(refuse);
      isQueued = true;
    },
  };

  // Signing out and expiry commit nothing, so the heartbeat is what notices them.
  const heartbeat = setInterval(() => {
    if (!isAnswering) return socket.terminate();
    isAnswering = false;
    socket.ping();
    return identifyGreeter().catch(refuse);
  }, HEARTBEAT_MS);

  socket.on('pong', () => {
    isAnswering = true;
  });
  socket.on('message', data => {
    greeting = data;
    phone.readmit();
  });
  socket.on('close', () => {
    clearInterval(heartbeat);
    switchboard.leave(phone);
  });
};
