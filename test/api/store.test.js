import { newId } from '@dayround/domain';
import range from 'lodash/range.js';

import { COMPANY, sampleId } from '../../dev/sample/company.js';
import { STORES, startBackend } from '../support/backend.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';

const companyId = COMPANY.id;

describe.each(Object.entries(STORES))('the %s store', (_, openStore) => {
  test('finds by value, list, range and inside a list, and gives back what was saved', async () => {
    const { store, as } = await startBackend({ openStore });
    const physician = await as('rep').create(
      'physician',
      physicianFields({ name: 'د. أمل 🩺 \'"\\' })
    );
    const visit = await as('rep').create('visit', submittedVisitFields(physician));
    const names = async (...query) => (await store.find(...query)).map(({ name }) => name);

    expect(await store.find('physician', { companyId, id: physician.id })).toMatchObject([
      physician,
    ]);
    expect(
      await store.find('visit', { companyId, 'products.productId': sampleId('corvanta') })
    ).toEqual([{ ...visit, fieldTimes: expect.anything() }]);
    expect(
      await store.find('visit', { companyId, 'products.productId': sampleId('lipexa') })
    ).toEqual([]);
    expect(await names('product', { name: ['Lipexa', 'Statevia'], competitorName: null })).toEqual([
      'Lipexa',
    ]);
    expect(await names('cycle', { end: { gte: visit.day } }, { newestFirstBy: 'start' })).toEqual([
      'Cycle 13',
      'Cycle 12',
    ]);
    expect(
      await store.find('cycle', {}, { newestFirstBy: 'start', limit: 1, fields: ['name'] })
    ).toEqual([{ name: 'Cycle 13' }]);
    const eachOf = [
      { role: 'manager', managerId: null },
      { role: 'admin', managerId: null },
      { role: 'rep', managerId: null },
    ];
    expect(await store.find('user', {}, { eachOf, limit: 1, fields: ['role'] })).toEqual([
      { role: 'manager' },
      { role: 'admin' },
    ]);
    expect(await names('product', { companyId: newId() })).toEqual([]);
  });

  test('saves records with their lists outside a lock too', async () => {
    const { store, as } = await startBackend({ openStore });
    const physician = await as('rep').create('physician', physicianFields());
    await as('rep').create(
      'visit',
      submittedVisitFields(physician, { nextSteps: 'a\n"b"\\,{null}' })
    );
    const [visit] = await store.find('visit', { companyId });
    const copies = range(200).map(() => ({ ...visit, id: newId() }));

    await store.save('visit', copies);
    expect(await store.find('visit', { companyId, id: copies[199].id })).toEqual([copies[199]]);
  });

  test('counts what it updates and removes', async () => {
    const store = await openStore();
    await store.save(
      'issuedStamp',
      range(3).map(id => ({ companyId, id }))
    );
    await store.save('clock', [{ companyId, id: companyId, stamp: 1, setupStamp: 1 }]);

    expect(await store.update('clock', { companyId }, { stamp: 7 })).toBe(1);
    expect(await store.find('clock', { companyId })).toMatchObject([{ stamp: 7, setupStamp: 1 }]);
    expect(await store.remove('issuedStamp', { companyId, id: { lt: 2 } })).toBe(2);
    expect(await store.find('issuedStamp', { companyId })).toEqual([{ companyId, id: 2 }]);
  });

  test('lets lock holders take turns, and undoes and never announces the one that throws', async () => {
    const store = await openStore();
    const heard = [];
    let hearLast;
    const lastHeard = new Promise(resolve => {
      hearLast = resolve;
    });
    const stop = await store.listen(({ turn }) =>
      turn === 'last' ? hearLast() : heard.push(turn)
    );
    const takeTurn = turn =>
      store.withLock(
        'clock',
        { companyId, id: companyId, stamp: 0, setupStamp: 0 },
        async (transaction, clock) => {
          await transaction.save('clock', [{ ...clock, stamp: clock.stamp + 1 }]);
          await transaction.notify({ turn });
          if (turn === 2) throw new Error('Changed its mind');
        }
      );

    await Promise.allSettled(range(5).map(takeTurn));
    await store.notify({ turn: 'last' });
    await lastHeard;
    await stop();
    expect(await store.find('clock', { companyId })).toMatchObject([{ stamp: 4 }]);
    expect(heard.sort()).toEqual([0, 1, 3, 4]);
  });

  test('pages the feed without splitting a stamp or missing a record', async () => {
    const rep = (await startBackend({ openStore })).as('rep');
    let page = await rep.pull();
    await rep.push(range(250).map(() => ({ type: 'physician', fields: physicianFields() })));

    const sizes = [];
    do {
      page = await rep.pull(page, { limit: 30 });
      sizes.push(page.records.physician.length);
    } while (page.more);
    expect(sizes).toEqual([100, 100, 50]);
  });

  test('leaves old finished work out of a first pull, and later sends it as removed', async () => {
    const { as } = await startBackend({ openStore });
    const physician = await as('rep').create('physician', physicianFields());
    const lastYear = Date.now() - 365 * 86400000;
    await as('rep').create('visit', submittedVisitFields(physician, {}, lastYear));
    const flagged = await as('rep').create('visit', submittedVisitFields(physician, {}, lastYear));

    const first = await as('rep').pull();
    expect(first.records.visit).toMatchObject([{ id: flagged.id, flagReview: 'open' }]);
    expect(first.removed).toEqual({});

    await as('manager').change('visit', flagged.id, { flagReview: 'rejected' });
    expect(await as('rep').pull(first)).toMatchObject({
      records: {},
      removed: { visit: [flagged.id] },
    });
  });
});
