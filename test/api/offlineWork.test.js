import { DAY_MS, MINUTE_MS, newId, toIso, valueAt } from '@dayround/domain';

import { sampleId } from '../../dev/sample/company.js';
import { STORES } from '../support/backend.js';
import { physicianFields, submittedVisitFields } from '../support/records.js';
import { withPhysician } from './withPhysician.js';

describe('work done offline is kept', () => {
  const handOver = as =>
    as('admin').create('handover', { fromRepId: sampleId('rep'), toRepId: sampleId('otherrep') });

  test.each([
    [
      'its physician was archived',
      ({ as, physician }) => as('manager').remove('physician', physician.id),
    ],
    ['its physician was handed over', ({ as }) => handOver(as)],
    [
      'its author moved territory',
      ({ as }) => as('admin').change('user', sampleId('rep'), { territoryId: sampleId('south') }),
    ],
    ['its product was deleted', ({ as }) => as('admin').remove('product', sampleId('corvanta'))],
  ])('when %s meanwhile', async (_, happen) => {
    const backend = await withPhysician({ openStore: STORES.PostgreSQL });
    const { id } = await backend.plan();
    await happen(backend);
    expect(await backend.submit({}, id)).toMatchObject({
      status: 200,
      record: { id, state: 'submitted', repId: sampleId('rep'), flag: 'none' },
    });
  });

  test('when its physician was deleted, who comes back archived', async () => {
    const { as, store, physician, submit } = await withPhysician();
    await as('manager').remove('physician', physician.id);
    expect((await submit()).status).toBe(200);
    const [revived] = await store.find('physician', { id: physician.id });
    expect(revived.archived).toBe(true);
    expect(valueAt(revived, 'archived', toIso(Date.now() - DAY_MS))).toBe(false);
  });

  test('when the successor has already made the same planned visit', async () => {
    const { as, store, plan, submit } = await withPhysician();
    const { id } = await plan();
    await handOver(as);
    await submit({ nextSteps: 'By the successor' }, id, 'otherrep');
    await submit({ nextSteps: 'By the predecessor' }, id);
    expect(await store.find('visit', {})).toMatchObject([
      { id, repId: sampleId('otherrep'), nextSteps: 'By the successor' },
      { repId: sampleId('rep'), nextSteps: 'By the predecessor', flag: 'duplicate' },
    ]);
  });

  test('when the handover was itself made offline, before the physician existed', async () => {
    const { as, submit } = await withPhysician();
    const fields = { fromRepId: sampleId('rep'), toRepId: sampleId('otherrep') };
    await as('admin').push([{ type: 'handover', fields, at: toIso(Date.now() - 10 * DAY_MS) }]);
    expect((await submit()).status).toBe(200);
  });

  test('when its author, who had just added the physician, was promoted', async () => {
    const { as, rep } = await withPhysician();
    const at = toIso(Date.now() - 30 * MINUTE_MS);
    await as('admin').change('user', sampleId('rep'), { role: 'manager', territoryId: null });
    const id = newId();
    const fields = physicianFields();
    expect(
      await rep.push([
        { type: 'physician', recordId: id, fields, at },
        { type: 'visit', fields: submittedVisitFields({ id, ...fields }), at },
      ])
    ).toMatchObject([
      { status: 200 },
      { record: { flag: 'none', territoryId: sampleId('central') } },
    ]);
  });

  test('as one visit, when it was handed to the person who had planned it', async () => {
    const { as, store, physician, plan, submit } = await withPhysician();
    const move = (account, territoryId) =>
      as('admin').change('user', sampleId(account), { territoryId });
    const giveTo = account =>
      as('admin').change('physician', physician.id, { ownerRepId: sampleId(account) });
    await move('rep2', physician.territoryId);
    await giveTo('rep2');
    const { id } = await plan();
    await move('rep', sampleId('south'));
    await giveTo('rep');

    await submit({ state: 'pending' }, id);
    await submit({}, id);
    expect(await store.find('visit', {})).toMatchObject([{ id, state: 'submitted' }]);
  });

  test.each([
    ['rep', 'otherrep'],
    ['otherrep', 'rep'],
  ])(
    'when %s and then %s recreate a visit that was handed over and removed',
    async (...accounts) => {
      const { as, store, physician, plan, submit } = await withPhysician();
      const { id } = await plan();
      await handOver(as);
      await as('admin').remove('physician', physician.id);
      for (const account of accounts) await submit({}, id, account);
      expect(await store.find('visit', {})).toMatchObject(
        accounts.map(account => ({ repId: sampleId(account), state: 'submitted' }))
      );
    }
  );

  test('but not long after the handover, and no new visit can be planned', async () => {
    const { as, clock, plan, submit } = await withPhysician();
    await handOver(as);
    await expect(plan()).rejects.toThrow('not in your territory');
    clock.advance(46 * DAY_MS);
    expect((await submit()).status).toBe(403);
  });
});
