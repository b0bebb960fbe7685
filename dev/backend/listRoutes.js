import { buildServer } from '@dayround/server';

import { createMemoryStore } from './memoryStore.js';

/** Every route that the server declares, as `{ method, url, access, schema }`. */
export const listRoutes = async () => {
  const routes = [];
  const app = buildServer({ store: createMemoryStore() });
  app.addHook('onRoute', ({ method, url, config, schema }) => {
    if (method !== 'HEAD') routes.push({ method, url, access: config.access, schema });
  });
  await app.ready();
  await app.close();
  return routes;
};
