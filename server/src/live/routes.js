import websocket from '@fastify/websocket';

import { serveSocket } from './socket.js';
import { openSwitchboard } from './switchboard.js';

const LARGEST_GREETING_BYTES = 1024;

// The token comes in the first message, where no access log sees it.
const options = {
  websocket: true,
  config: { access: 'public' },
  schema: {
    summary: 'A WebSocket that says when there is something to pull',
    response: { 101: { type: 'null' } },
  },
};

export const liveRoutes = async (app, { services }) => {
  await app.register(websocket, {
    options: { maxPayload: LARGEST_GREETING_BYTES },
    // Phones drop off all day, so a broken socket is not worth a line in the log.
    errorHandler: (_, socket) => socket.terminate(),
    // A phone that is out of reach would hold up a polite close for 30 s.
    preClose: async () => app.websocketServer.clients.forEach(socket => socket.terminate()),
  });
  const switchboard = await openSwitchboard(services);
  app.addHook('onClose', async () => switchboard.close());

  app.get('/live', options, socket => serveSocket(services, switchboard, socket));
};

// The plugin takes every upgrade request, so its hook that hangs up has to reach every route.
liveRoutes[Symbol.for('skip-override')] = true;
