import { DAY_MS, MINUTE_MS, addDays } from '@dayround/domain';

import { sampleId } from '../../dev/sample/company.js';
import { AdminActions, RecordActions, VisitActions } from '../../src/actions';
import { selectOutbox, selectRefusals } from '../../src/selectors';
import { STORES, startBackend } from '../support/backend.js';
import { signedInPhone } from '../support/phone.js';
import { physicianFields, reportOn, submittedVisitFields } from '../support/records.js';

const EVERYTHING = ['physician', 'pharmacy', 'pastVisit', 'comingVisit', 'order', 'share'];
const AUTHORED = ['pastVisit', 'order'];

/** Central, as worked by `rep`, with a synced phone for the admin and each of `accounts`. */
const startTerritory = async (accounts, options) => {
  const backend = await startBackend(options);
  const records = {};
  const add = async (name, type, fields) => {
    records[name] = [type, (await backend.as('rep').create(type, fields)).id];
    return records[name][1];
  };
  const physicianId = await add('physician', 'physician', physicianFields());
  const productId = sampleId('corvanta');
  const yesterday = submittedVisitFields(
    physicianFields({ id: physicianId }),
    {},
    Date.now() - DAY_MS
  );
  await add('pharmacy', 'pharmacy', { name: 'Corner Pharmacy' });
  await add('pastVisit', 'visit', yesterday);
  await add('comingVisit', 'visit', { physicianId, plannedDate: addDays(backend.today(), 1) });
  await add('order', 'orderRequest', {
    kind: 'order',
    physicianId,
    lines: [{ productId, qty: 5 }],
  });
  await add('share', 'marketShareEntry', {
    physicianId,
    productId,
    cycleId: sampleId('thisCycle'),
    ownRx: 3,
    categoryRx: 12,
  });

  const phones = {};
  for (const account of ['admin', ...accounts])
    phones[account] = await signedInPhone(backend, account);

  const asAdmin = async action => {
    phones.admin.dispatch(action);
    await phones.admin.sync();
    expect(phones.admin.select(selectRefusals)).toEqual([]);
  };
  return {
    backend,
    phones,
    records,
    edit: (account, values) => asAdmin(RecordActions.update('user', sampleId(account), values)),
    handOverTo: account => asAdmin(AdminActions.handOver(sampleId('rep'), sampleId(account))),
    /** Syncs a phone once, and names the records that it then holds. */
    heldBy: async account => {
      await phones[account].sync();
      return EVERYTHING.filter(name => phones[account].get(...records[name]));
    },
    submitOffline: async () => {
      const { rep } = phones;
      const id = await rep.dispatch(VisitActions.checkIn(rep.get(...records.comingVisit)));
      backend.clock.advance(5 * MINUTE_MS);
      rep.dispatch(VisitActions.submit(id, reportOn()));
    },
    submittedToday: () => backend.store.find('visit', { state: 'submitted', day: backend.today() }),
  };
};

test('a new territory takes the old one off the phone, and its next worker gets the history', async () => {
  const { edit, heldBy, phones, records } = await startTerritory(['rep', 'newrep']);
  await edit('newrep', { territoryId: sampleId('central') });
  await edit('rep', { territoryId: sampleId('south') });

  expect(await heldBy('rep')).toEqual(AUTHORED);
  expect(await heldBy('newrep')).toEqual(EVERYTHING);
  expect(phones.newrep.get(...records.physician).ownerRepId).toBe(sampleId('newrep'));
});

test("a new manager gains the representative's records, and the old one loses them", async () => {
  const { edit, heldBy } = await startTerritory(['rep', 'manager', 'othermanager']);
  await edit('rep', { managerId: sampleId('othermanager') });

  expect(await heldBy('manager')).toEqual([]);
  expect(await heldBy('othermanager')).toEqual(EVERYTHING);
  expect(await heldBy('rep')).toEqual(EVERYTHING);
});

test('a new role brings what it may see, and takes it away again', async () => {
  const { edit, heldBy, phones } = await startTerritory(['otherrep']);
  const emailOfRep = () => phones.otherrep.get('user', sampleId('rep')).email;

  await edit('otherrep', { role: 'admin' });
  expect(await heldBy('otherrep')).toEqual(EVERYTHING);
  expect(emailOfRep()).toBeDefined();

  await edit('otherrep', { role: 'rep' });
  expect(await heldBy('otherrep')).toEqual([]);
  expect(emailOfRep()).toBeUndefined();
});

test('a handover to another team reaches both representatives and both managers', async () => {
  const { handOverTo, heldBy, phones, records } = await startTerritory(
    ['rep', 'manager', 'otherrep', 'othermanager'],
    { openStore: STORES.PostgreSQL }
  );
  await handOverTo('otherrep');

  expect(await heldBy('rep')).toEqual(AUTHORED);
  expect(await heldBy('manager')).toEqual(AUTHORED);
  expect(await heldBy('otherrep')).toEqual(EVERYTHING);
  expect(await heldBy('othermanager')).toEqual(EVERYTHING);
  expect(phones.otherrep.get(...records.pastVisit).repId).toBe(sampleId('rep'));
  expect(phones.otherrep.get(...records.comingVisit).repId).toBe(sampleId('otherrep'));
});

test('a visit made offline during a handover is kept, and reaches the successor', async () => {
  const { handOverTo, phones, submitOffline, submittedToday } = await startTerritory([
    'rep',
    'rep2',
  ]);
  await handOverTo('rep2');
  await submitOffline();
  await phones.rep.sync();
  await phones.rep2.sync();

  const [visit] = await submittedToday();
  expect(phones.rep2.get('visit', visit.id)).toMatchObject({
    repId: sampleId('rep'),
    flag: 'none',
  });
});

test('deactivation empties the phone, and the team keeps the territory until it is handed over', async () => {
  const { edit, handOverTo, heldBy, phones } = await startTerritory(['rep', 'manager', 'rep2']);
  await edit('rep', { active: false });
  const { store } = phones.rep.workspace();
  await phones.rep.sync();
  await phones.rep.restart();

  expect(phones.rep.session.getState().phase).toBe('signedOut');
  expect(store.getState().database.physician.size).toBe(0);
  expect(await heldBy('manager')).toEqual(EVERYTHING);

  await handOverTo('rep2');
  expect(await heldBy('rep2')).toEqual(EVERYTHING);
});

test('unsent work arrives after reactivation, even if the territory was handed over', async () => {
  const { edit, handOverTo, phones, submitOffline, submittedToday } = await startTerritory(['rep']);
  await submitOffline();
  await edit('rep', { active: false });
  await handOverTo('rep2');
  await phones.rep.sync();
  expect(await submittedToday()).toEqual([]);

  await edit('rep', { active: true });
  await phones.rep.signIn('rep');
  await phones.rep.sync();
  expect(await submittedToday()).toMatchObject([{ repId: sampleId('rep'), durationMin: 5 }]);
  expect([phones.rep.select(selectOutbox), phones.rep.select(selectRefusals)]).toEqual([[], []]);
});
