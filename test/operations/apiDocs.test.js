import { readFile } from 'node:fs/promises';

import { OPEN_API_FILE, describeApi } from '../../dev/backend/openApi.js';
import { startBackend } from '../support/backend.js';

test('docs/openapi.json is what `npm run openapi` writes, with a summary for each route', async () => {
  const api = await describeApi();

  expect(JSON.parse(await readFile(OPEN_API_FILE, 'utf8'))).toEqual(api);
  expect(
    Object.values(api.paths)
      .flatMap(Object.values)
      .filter(({ summary }) => !summary)
  ).toEqual([]);
});

test('the examples in docs/api.md are what the server answers', async () => {
  const page = await readFile(new URL('api.md', OPEN_API_FILE), 'utf8');
  const [pulled, body, { results }] = [...page.matchAll(/```json(.*?)```/gs)].map(([, json]) =>
    JSON.parse(json)
  );
  const rep = (await startBackend()).as('rep');

  expect((await rep.call('POST', '/sync', { body })).json()).toMatchObject({ results });
  expect(Object.keys(await rep.pull())).toEqual(expect.arrayContaining(Object.keys(pulled)));
});
