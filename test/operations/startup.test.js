import { createTestDatabase } from '../support/backend.js';
import { startServerProcess } from '../support/serverProcess.js';

test('processes that start together on an empty database all come up', async () => {
  const databaseUrl = await createTestDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => startServerProcess({ databaseUrl })));

  for (const { url } of servers) expect((await fetch(`${url}/health`)).status).toBe(200);
});
