import {
  CLASSES,
  DAY_MS,
  MINUTE_MS,
  finishTally,
  newId,
  startExplanation,
  startFigures,
} from '@dayround/domain';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

import { PEOPLE, sampleId } from '../../dev/sample/company.js';
import { loadSample } from '../../dev/sample/loadSample.js';
import { LocalActions } from '../../src/actions';
import { CARRIED_TEAM, selectFigureRecords, selectFiguresFrame } from '../../src/selectors';
import { STORES, startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';

const REPS = ['rep', 'rep2', 'newrep', 'otherrep'];
const cycleId = sampleId('thisCycle');
const productId = sampleId('corvanta');

const SUBJECTS = [
  { figure: 'coverage', show: 'leftOut' },
  { figure: 'frequency', class: 'B' },
  { figure: 'share', productId },
  { figure: 'visits', show: 'leftOut' },
  { figure: 'orders', productId },
  { figure: 'ratings', line: 'Cardiovascular' },
];

const read = async (client, query) => {
  const url = query?.figure ? '/figures/explanation' : '/figures';
  return (await client.call('GET', url, { query: { cycleId, limit: 1000, ...query } })).json();
};

const frameOn = (phone, backend, repId, ofCycleId = cycleId) =>
  phone.select(selectFiguresFrame, backend.today(), ofCycleId, repId);

const allOnServer = (client, scope) =>
  Promise.all([{}, ...SUBJECTS].map(subject => read(client, { ...scope, ...subject })));

const allOnPhone = (phone, backend, repId) => {
  const frame = frameOn(phone, backend, repId);
  expect(frame.isCarried).toBe(true);
  return [startFigures(frame), ...SUBJECTS.map(subject => startExplanation(frame, subject))].map(
    tally => finishTally(tally, phone.select(selectFigureRecords))
  );
};

const expectAgreement = async (backend, phones) => {
  await Promise.all(Object.values(phones).map(phone => phone.sync()));
  for (const [account, { role, manager }] of Object.entries(PEOPLE)) {
    const onServer = await allOnServer(backend.as(account));
    expect(allOnPhone(phones[account], backend)).toEqual(onServer);
    if (role !== 'admin')
      expect(allOnPhone(phones[manager ?? 'admin'], backend, sampleId(account))).toEqual(onServer);
  }
};

const applyAsAdmin = async (backend, changes) => {
  const results = await backend
    .as('admin')
    .push(changes.map(([type, name, fields]) => ({ type, recordId: sampleId(name), fields })));
  expect(results.filter(({ error }) => error)).toEqual([]);
};

test('every phone and the server agree, however physicians and people move', async () => {
  const backend = await startBackend({ openStore: STORES.PostgreSQL, seed: loadSample });
  const phones = {};
  for (const account of Object.keys(PEOPLE))
    phones[account] = await signedInPhone(backend, account);
  const lastCycle = () =>
    Promise.all(
      ['rep', 'rep2', 'othermanager'].map(account =>
        allOnServer(backend.as(account), { cycleId: sampleId('lastCycle') })
      )
    );

  await expectAgreement(backend, phones);
  const [pastBefore, companyBefore] = [await lastCycle(), await read(backend.as('admin'))];
  expect(companyBefore.coverage.whole).toBe(72 + 60 + 40);
  expect(pastBefore[0][0].visits.missed).toBeGreaterThan(0);

  await applyAsAdmin(backend, [
    ['physician', 'physician 0', { ownerRepId: sampleId('otherrep') }],
    ['physician', 'physician 5', { ownerRepId: sampleId('rep2') }],
    ['physician', 'physician 200', { territoryId: sampleId('central') }],
    ['handover', 'handover', { fromRepId: sampleId('rep2'), toRepId: sampleId('otherrep') }],
    ['user', 'newrep', { territoryId: sampleId('central') }],
    ['physician', 'physician 10', { ownerRepId: sampleId('newrep') }],
  ]);
  await expectAgreement(backend, phones);

  const company = await read(backend.as('admin'));
  const reps = await Promise.all(REPS.map(account => read(backend.as(account))));
  expect(reps.map(({ coverage }) => coverage.whole)).toEqual([70, 0, 1, 101]);
  expect({ ...company, coverageByRep: {} }).toEqual({ ...companyBefore, coverageByRep: {} });
  ['coverage.part', 'visits.valid', 'products.0.units', 'products.0.share.part'].forEach(path =>
    expect(company).toHaveProperty(path, sumBy(reps, path))
  );

  await applyAsAdmin(backend, [
    ['physician', 'physician 15', { archived: true }],
    ['physician', 'physician 1', { class: 'A' }],
    ['physician', 'physician 205', { territoryId: sampleId('central') }],
    ['user', 'otherrep', { territoryId: sampleId('south') }],
  ]);
  await expectAgreement(backend, phones);
  expect(await lastCycle()).toEqual(pastBefore);
});

test('each explanation adds up to its figure', async () => {
  const manager = (await startBackend({ seed: loadSample })).as('manager');
  const { coverage, classes, visits, products, lines, weeks } = await read(manager);
  const expectExplained = async (subject, figure, amountOf) => {
    const { total, rows } = await read(manager, subject);
    expect(total).toMatchObject(pick(figure, 'part', 'whole'));
    expect(figure.part).toBeGreaterThan(0);
    if (amountOf) expect(sumBy(rows, amountOf)).toBe(figure.part);
  };

  await expectExplained({ figure: 'coverage' }, coverage, () => 1);
  for (const [index, name] of CLASSES.entries())
    await expectExplained({ figure: 'frequency', class: name }, classes[index].attainment);
  for (const week of weeks)
    await expectExplained({ figure: 'ratings', week: week.start }, week.rating, 'rating');
  for (const row of [...products, ...lines]) {
    const about = pick(row, row.productId ? 'productId' : 'line');
    const { visitTarget = { part: row.visits }, unitTarget = { part: row.units } } = row;
    await expectExplained({ figure: 'visits', ...about }, visitTarget, () => 1);
    await expectExplained({ figure: 'orders', ...about }, unitTarget, 'units');
    await expectExplained({ figure: 'ratings', ...about }, row.rating, 'rating');
    if (row.share) await expectExplained({ figure: 'share', ...about }, row.share, 'share.part');
  }
  expect(visits).toMatchObject((await read(manager, { figure: 'visits' })).counts);
});

test.each(Object.keys(STORES))(
  'deleting a physician who was never visited does not improve an ended cycle, on %s',
  async storeName => {
    const backend = await startBackend({ openStore: STORES[storeName] });
    const rep = backend.as('rep');
    const visited = await rep.create('physician', physicianFields());
    const neglected = await rep.create('physician', physicianFields({ name: 'Dr Mei Tanaka' }));
    backend.clock.advance(10 * MINUTE_MS);
    await rep.create('visit', submittedVisitFields(visited, {}, backend.clock.now()));

    backend.clock.advance(15 * DAY_MS);
    await rep.remove('physician', neglected.id);
    expect(await backend.store.find('physician', { id: neglected.id })).toEqual([]);
    expect((await read(rep)).coverage).toEqual({ part: 1, whole: 2, ratio: 0.5 });
  }
);

test('a phone works out only the figures whose records it carries', async () => {
  const backend = await startBackend();
  await applyAsAdmin(
    backend,
    range(12).map(number => ['territory', `extra ${number}`, { name: `Extra ${number}` }])
  );
  const phone = await signedInPhone(backend, 'admin');
  phone.dispatch(LocalActions.keep(CARRIED_TEAM, sampleId('manager')));
  const isCarried = (account, cycle = 'thisCycle') =>
    frameOn(phone, backend, account && sampleId(account), sampleId(cycle)).isCarried;

  expect([isCarried('manager'), isCarried('rep'), isCarried('rep', 'nextCycle')]).not.toContain(
    false
  );
  expect([isCarried(), isCarried('otherrep'), isCarried('rep', 'lastCycle')]).not.toContain(true);
});

test('nobody reads figures beyond their own team, and a bad query names its fault', async () => {
  const backend = await startBackend();
  const refusalOf = async (account, query) => (await read(backend.as(account), query)).error;

  for (const [account, other] of [
    ['rep', 'rep2'],
    ['rep', 'manager'],
    ['manager', 'otherrep'],
    ['manager', 'admin'],
  ]) {
    for (const subject of [{}, { figure: 'ratings' }]) {
      const refusal = await refusalOf(account, { repId: sampleId(other), ...subject });
      expect(refusal).toMatchObject({ code: 'notYours' });
    }
  }
  for (const [query, code, field] of [
    [{ cycleId: newId() }, 'notFound', 'cycleId'],
    [{ productId: newId() }, 'notFound', 'productId'],
    [{ cycleId: 'March' }, 'badRequest', 'cycleId'],
    [{ figure: 'share' }, 'badRequest', 'productId'],
    [{ figure: 'constructor' }, 'badRequest', 'figure'],
    [{ figure: 'visits', limit: 1001 }, 'badRequest', 'limit'],
  ])
    expect(await refusalOf('manager', query)).toMatchObject({ code, field });
});
