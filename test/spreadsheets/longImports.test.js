import { newId } from '@dayround/domain';
import countBy from 'lodash/countBy.js';
import range from 'lodash/range.js';

import { sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { FOR_THE_REP, importAs } from '../support/spreadsheets.js';

const LONG_LIST = ['Name', ...range(1200).map(n => `Dr Number ${n}`)];

/** A backend that calls `before(n)` ahead of the nth transaction from now on. */
const startWatchedBackend = async (openStore, before) => {
  const { store } = await startBackend({ openStore });
  let count = 0;
  const withLock = async (type, ...rest) => {
    count += type === 'clock';
    if (type === 'clock') await before(count, store);
    return store.withLock(type, ...rest);
  };
  return startBackend({ openStore: () => ({ ...store, withLock }), seed: null });
};

test('an import that fails midway can be run again, even twice at once', async () => {
  const backend = await startWatchedBackend(STORES.PostgreSQL, count => {
    if (count === 2) throw new Error('The database went away');
  });
  const run = () => importAs(backend, 'physician', LONG_LIST, FOR_THE_REP);

  expect(await run()).toHaveProperty('error');
  expect((await backend.as('rep').pull()).records.physician).toHaveLength(500);

  const [first, second] = await Promise.all([run(), run()]);
  expect(first.created + second.created).toBe(700);
  expect(await backend.store.find('physician', {})).toHaveLength(1200);
});

test('a representative who moves mid-import gets the remaining rows in the new territory', async () => {
  const backend = await startWatchedBackend(STORES.memory, async (count, store) => {
    if (count !== 3) return;
    const other = await startBackend({ openStore: () => store, seed: null });
    await other.as('admin').change('user', sampleId('rep'), { territoryId: sampleId('east') });
  });

  await importAs(backend, 'physician', LONG_LIST, FOR_THE_REP);
  const owned = await backend.store.find('physician', { ownerRepId: sampleId('rep') });
  expect(countBy(owned, 'territoryId')).toEqual({ [sampleId('east')]: 200 });
});

test('another server reports its progress and takes pushes meanwhile', async () => {
  const progressId = newId();
  const seen = [];
  const backend = await startWatchedBackend(STORES.PostgreSQL, async (count, store) => {
    const other = await startBackend({ openStore: () => store, seed: null });
    await other.as('rep').create('pharmacy', { name: `Pharmacy ${count}` });
    seen.push((await other.as('admin').call('GET', `/imports/progress/${progressId}`)).json());
  });

  await importAs(backend, 'physician', LONG_LIST, { ...FOR_THE_REP, progressId });
  expect(seen).toEqual([0, 500, 1000].map(done => ({ done, total: 1200 })));
  expect(await backend.store.find('importRun', {})).toEqual([]);
});
