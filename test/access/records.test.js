import { RECORD_TYPES, newId } from '@dayround/domain';
import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import omit from 'lodash/omit.js';

import { COMPANY, emailOf } from '../../dev/sample/company.js';
import { STORES } from '../support/backend.js';
import { northOfClinic, submittedVisitFields } from '../support/records.js';
import { EVERYONE, id, startWithCast } from './cast.js';
import { leaksTo } from './leaks.js';
import { ACTIONS, SIGHTS, changeFor } from './recordCases.js';
import { NEW, RECORD_TABLE } from './recordTable.js';

const storedRows = async (store, types) =>
  Promise.all(types.map(async type => [type, await store.find(type, { companyId: COMPANY.id })]));

const storedRecords = async ({ store }) =>
  (await storedRows(store, RECORD_TYPES)).flatMap(([, rows]) =>
    rows.map(row => omit(row, 'updatedAt', 'fieldTimes'))
  );

/** Resolves to a function that puts the company back as it is now. */
const checkpoint = async ({ store }) => {
  const tables = await storedRows(store, [...RECORD_TYPES, 'clock', 'deletedRecord']);
  return async () => {
    for (const [type, rows] of tables) {
      await store.remove(type, { companyId: COMPANY.id });
      await store.save(type, rows);
    }
  };
};

test('the table says who sees, creates, edits and removes every record type', () => {
  expect(Object.keys(RECORD_TABLE).sort()).toEqual([...RECORD_TYPES].sort());
  Object.values(RECORD_TABLE).forEach(({ seen, actions }) => {
    expect(seen).not.toEqual({});
    expect(Object.keys(actions)).toEqual(expect.arrayContaining(['create', 'edit', 'remove']));
  });
});

describe.each(Object.entries(STORES))('on the %s store', (_, openStore) => {
  test('everyone receives their own records, and no others', async () => {
    const backend = await startWithCast({ openStore });
    for (const account of EVERYONE) {
      const page = await backend.as(account).pull(null, { team: id('manager') });
      const isReceived = ({ type, name }) => page.records[type]?.some(row => row.id === id(name));

      expect({
        account,
        received: SIGHTS.filter(isReceived),
        leaks: leaksTo(account, JSON.stringify(page)),
        seesHerAddress: JSON.stringify(page).includes(`"${emailOf('rep')}"`),
      }).toEqual({
        account,
        received: SIGHTS.filter(({ who }) => who.includes(account)),
        leaks: [],
        seesHerAddress: ['rep', 'admin'].includes(account),
      });
    }
  });

  test('nobody else can do anything, or learn of a record by trying', async () => {
    const backend = await startWithCast({ openStore });
    for (const account of EVERYONE) {
      const forbidden = ACTIONS.filter(({ who }) => !who.includes(account));
      const before = await storedRecords(backend);
      const results = await backend.as(account).push(forbidden.map(action => changeFor(action)));
      const after = await storedRecords(backend);

      // Asking to create in someone else's place may create in one's own, which harms nobody.
      const added = differenceWith(after, before, isEqual);
      const wasCreated = ({ record, fields }) =>
        record === NEW && added.some(row => isMatch(row, fields));
      const aboutOurs = results.filter(({ record }) => record?.companyId !== id('rival'));
      expect({
        account,
        changed: differenceWith(before, after, isEqual),
        created: forbidden.filter(wasCreated).map(({ label }) => label),
        leaks: leaksTo(account, JSON.stringify(aboutOurs)),
      }).toEqual({ account, changed: [], created: [], leaks: [] });
    }
  });
});

test('those who may act can, but never set what the server owns', async () => {
  const backend = await startWithCast();
  const rollBack = await checkpoint(backend);
  const before = await storedRecords(backend);

  for (const action of ACTIONS) {
    const forged = {
      id: newId(),
      companyId: id('rival'),
      ...RECORD_TABLE[action.type].serverOwned,
    };
    for (const account of action.who) {
      const [{ error }] = await backend.as(account).push([changeFor(action, forged)]);
      const after = await storedRecords(backend);
      const written = differenceWith(after, before, isEqual);
      const attempt = `${action.label}, by ${account}`;

      expect({
        attempt,
        error,
        hadEffect: written.length > 0 || after.length < before.length,
        forged: Object.keys(forged).filter(field =>
          written.some(row => isEqual(row[field], forged[field]))
        ),
      }).toEqual({ attempt, hadEffect: true, forged: [] });
      await rollBack();
    }
  }
});

test('a representative cannot clear or accept her own flag while submitting', async () => {
  const backend = await startWithCast();
  const claims = { flag: 'none', flagReasons: [], flagReview: 'accepted', reviewNote: 'Fine' };
  const fields = submittedVisitFields({ id: id('doctor'), ...northOfClinic(900) }, claims);

  expect(await backend.as('rep').create('visit', fields)).toMatchObject({
    flag: 'far',
    flagReview: 'open',
    reviewNote: null,
  });
});

test('resending an old change shows nothing of a record that has since gone elsewhere', async () => {
  const backend = await startWithCast();
  const changes = [
    { id: 'applied', type: 'physician', recordId: id('doctor'), fields: { phone: '555' } },
    {
      id: 'lost',
      type: 'physician',
      recordId: id('doctor'),
      fields: { undoPinMove: '2020-01-01T00:00:00Z' },
    },
  ];
  const first = await backend.as('manager').push(changes);
  await backend.as('admin').create('handover', { fromRepId: id('rep'), toRepId: id('otherrep') });
  const again = await backend.as('manager').push(changes);

  expect(first).toMatchObject([200, 409].map(status => ({ status, record: { id: id('doctor') } })));
  expect(again).toEqual(first.map(result => omit(result, 'record')));
});

test('promotion does not let anyone decide on their own work', async () => {
  const backend = await startWithCast();
  await backend.as('admin').change('user', id('rep'), { role: 'admin' });
  const labels = ['cyclePlan: approve', 'visit: accept', 'orderRequest: approve'];
  const decisions = ACTIONS.filter(({ label }) => labels.includes(label));
  const results = await backend.as('rep').push(decisions.map(action => changeFor(action)));

  expect(results.map(({ error }) => error.code)).toEqual(['ownWork', 'ownWork', 'ownWork']);
});
