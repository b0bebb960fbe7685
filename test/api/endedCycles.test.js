import { DAY_MS, MINUTE_MS } from '@dayround/domain';

import { sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';
import { FOR_THE_REP, importAs } from '../support/spreadsheets.js';

const LIST = ['Name', 'Dr Mei Tanaka'];
const HALF = { part: 1, whole: 2, ratio: 0.5 };

/** A cycle that ended with one of the representative's two physicians visited. */
const afterTheCycle = async () => {
  const backend = await startBackend();
  const rep = backend.as('rep');
  const visited = await rep.create('physician', physicianFields());
  await importAs(backend, 'physician', LIST, FOR_THE_REP);
  backend.clock.advance(10 * MINUTE_MS);
  await rep.create('visit', submittedVisitFields(visited, {}, backend.clock.now()));
  backend.clock.advance(15 * DAY_MS);

  const coverageFor = async account => {
    const query = { cycleId: sampleId('thisCycle') };
    return (await backend.as(account).call('GET', '/figures', { query })).json().coverage;
  };
  return { backend, coverageFor };
};

test('deleting a physician and importing them again changes no ended cycle', async () => {
  const { backend, coverageFor } = await afterTheCycle();

  for (let round = 0; round < 2; round += 1) {
    const [{ id }] = await backend.store.find('physician', { name: LIST[1] });
    await backend.as('rep').remove('physician', id);
    expect(await importAs(backend, 'physician', LIST, FOR_THE_REP)).toMatchObject({ created: 1 });
    expect(await coverageFor('rep')).toEqual(HALF);
  }
  const [{ id }] = await backend.store.find('physician', { name: LIST[1] });
  await backend.as('rep').change('physician', id, { name: 'Prof M. Tanaka' });
  expect(await importAs(backend, 'physician', LIST, FOR_THE_REP)).toMatchObject({ created: 0 });
});

test("someone who changes teams takes their past along, and the company's stays", async () => {
  const { backend, coverageFor } = await afterTheCycle();
  expect(await coverageFor('manager')).toEqual(HALF);

  await backend
    .as('admin')
    .change('user', sampleId('rep'), { managerId: sampleId('othermanager') });

  for (const account of ['rep', 'othermanager', 'admin'])
    expect(await coverageFor(account)).toEqual(HALF);
  expect(await coverageFor('manager')).toEqual({ part: 0, whole: 0, ratio: null });
});
