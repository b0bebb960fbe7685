import { readFile } from 'node:fs/promises';

import { FIGURES } from '@dayround/domain';
import isEmpty from 'lodash/isEmpty.js';

import { OPEN_API_FILE, describeApi } from '../../dev/backend/openApi.js';
import { emailOf, sampleId } from '../../dev/sample/company.js';
import { loadSample } from '../../dev/sample/loadSample.js';
import { visitorAt } from '../support/accounts.js';
import { startBackend } from '../support/backend.js';
import { checkReplies } from '../support/replyCheck.js';
import { FOR_THE_REP, importAs } from '../support/spreadsheets.js';

test("docs/openapi.json is what `npm run openapi` writes, with each route's summary and reply", async () => {
  const api = await describeApi();

  expect(JSON.parse(await readFile(OPEN_API_FILE, 'utf8'))).toEqual(api);
  expect(
    Object.values(api.paths)
      .flatMap(Object.values)
      .filter(
        ({ summary, responses: { default: refusal, ...replies } }) => !summary || isEmpty(replies)
      )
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

// The access tests check every other route's replies in the same way.
test("a working company's replies are as the schemas describe them", async () => {
  const backend = await startBackend({ seed: loadSample });
  const checked = checkReplies(backend.app);
  const admin = backend.as('admin');
  const visitor = visitorAt(backend);

  for (let page = await admin.pull(); page.more;) page = await admin.pull(page);
  for (const cycleId of ['lastCycle', 'thisCycle'].map(sampleId)) {
    await admin.call('GET', '/figures', { query: { cycleId } });
    for (const figure of FIGURES) {
      const show = cycleId === sampleId('lastCycle') ? 'counted' : 'leftOut';
      const query = { cycleId, figure, show, productId: sampleId('corvanta') };
      await admin.call('GET', '/figures/explanation', { query });
    }
  }
  for (const grade of ['A', 'B'])
    await importAs(backend, 'physician', `Name,Class\nDr Bo,${grade}\nDr Li,Z\nTotal`, FOR_THE_REP);
  const signedIn = await visitor.enterCode(emailOf('rep'), await visitor.getCode(emailOf('rep')));
  await visitor.refresh(signedIn.json());

  expect(checked).toContain('GET /figures/explanation');
  expect(checked).toContain('POST /imports/:type');
  expect(checked).toContain('POST /auth/refresh');
});
