import { EventEmitter } from 'node:events';

import { createSetupCache } from './sync/setup.js';

/** What routes and commands work with: a `store`, a `mail` sender, a `clock` and a `log`. */
export const createServices = ({ store, mail, clock = Date, log, publicUrl }) => ({
  store,
  mail,
  clock,
  log,
  publicUrl,
  events: new EventEmitter(),
  setupAt: createSetupCache(),
});
