import { DAY_MS, MINUTE_MS, addDays, toIso } from '@dayround/domain';

import { sampleId } from '../../dev/sample/company.js';
import { northOfClinic, reportOn, submittedVisitFields } from '../support/records.js';
import { withPhysician } from './withPhysician.js';

const lasting = ms => ({
  checkInAt: toIso(Date.now() - 20 * MINUTE_MS),
  get submittedAt() {
    return toIso(Date.parse(this.checkInAt) + ms);
  },
});

describe('flags', () => {
  test.each([
    ['exactly 300 m', { checkInLat: northOfClinic(300).lat }, 'none', []],
    ['300.1 m', { checkInLat: northOfClinic(300.1).lat }, 'far', ['far']],
    ['exactly 3 minutes', lasting(180000), 'none', []],
    ['a moment under 3 minutes', lasting(179999), 'tooShort', ['tooShort']],
    ['no position', { checkInLat: null, checkInLng: null }, 'far', ['no location']],
    ['a mocked position', { checkInMocked: true }, 'far', ['mock location']],
    [
      "the phone's own claims",
      { checkInLat: northOfClinic(500).lat, flag: 'none', distanceM: 0, flagReview: 'accepted' },
      'far',
      ['far'],
    ],
  ])('a visit with %s', async (_, evidence, flag, flagReasons) => {
    const { submit } = await withPhysician();
    expect((await submit(evidence)).record).toMatchObject({
      flag,
      flagReasons,
      flagReview: flagReasons.length ? 'open' : null,
    });
  });

  test('the second to arrive on a day is the duplicate, and keeps its other reasons', async () => {
    const { submit } = await withPhysician();
    expect((await submit()).record.flag).toBe('none');
    expect((await submit(lasting(1000))).record).toMatchObject({
      flag: 'duplicate',
      flagReasons: ['duplicate', 'tooShort'],
    });
  });

  test("a day is the company's day", async () => {
    const { rep, physician, today } = await withPhysician({ timeZone: 'Asia/Tokyo' });
    const day = addDays(today(), -3);
    const visitAt = time =>
      rep.create('visit', submittedVisitFields(physician, {}, Date.parse(`${day}T${time}Z`)));
    expect(await visitAt('14:30')).toMatchObject({ day, flag: 'none' });
    expect(await visitAt('15:30')).toMatchObject({ day: addDays(day, 1), flag: 'none' });
  });

  test('a visit is measured against the pin as it stood at check-in', async () => {
    const { rep, physician, submit } = await withPhysician();
    await rep.change('physician', physician.id, northOfClinic(2000));
    expect((await submit({ checkInLat: northOfClinic(2000).lat })).record).toMatchObject({
      flag: 'far',
      distanceM: 2000,
      pinLat: physician.lat,
    });
  });

  test('undoing a pin move flags the visits that relied on it', async () => {
    const { as, rep, store, clock, physician, submit } = await withPhysician();
    const { record: moved } = await rep.change('physician', physician.id, northOfClinic(2000));
    clock.advance(12 * MINUTE_MS);
    expect((await submit({ checkInLat: moved.lat })).record.flag).toBe('none');

    const undo = { undoPinMove: moved.history[0].at };
    expect((await rep.change('physician', physician.id, undo)).status).toBe(403);
    expect((await as('manager').change('physician', physician.id, undo)).record.lat).toBe(
      physician.lat
    );
    expect(await store.find('visit', {})).toMatchObject([
      { flag: 'far', flagReview: 'open', distanceM: 2000 },
    ]);
  });

  test('a representative who is promoted cannot keep their own pin move', async () => {
    const { as, rep, physician } = await withPhysician();
    const { record } = await rep.change('physician', physician.id, northOfClinic(2000));
    await as('admin').change('user', sampleId('rep'), { role: 'manager' });
    const { error } = await rep.change('physician', physician.id, {
      keepPinMove: record.history[0].at,
    });
    expect(error.code).toBe('ownWork');
  });

  test('a deleted physician cannot start afresh with another pin', async () => {
    const { rep, physician } = await withPhysician();
    await rep.remove('physician', physician.id);
    const { error } = await rep.change('physician', physician.id, {
      ...physician,
      ...northOfClinic(2000),
    });
    expect(error.code).toBe('gone');
  });
});

describe('a Submitted visit', () => {
  test.each([
    [{ products: [], feedback: [] }, 'Add at least one product you detailed'],
    [{ feedback: [] }, 'Add a feedback rating for Corvanta'],
    [{ checkInAt: null }, 'Check in first'],
    [reportOn(undefined, 6), 'Rating must be at most 5'],
  ])('cannot be made of %j', async (fields, message) => {
    const { submit } = await withPhysician();
    expect(await submit(fields)).toMatchObject({ status: 422, error: { message } });
  });

  test('holds the report that was submitted, not a later draft from another device', async () => {
    const { rep, physician, submit } = await withPhysician();
    const { record } = await submit({ state: 'pending', feedback: [] });
    const earlier = {
      type: 'visit',
      recordId: record.id,
      at: toIso(Date.now() - MINUTE_MS),
      fields: submittedVisitFields(physician),
    };
    expect(await rep.push([earlier])).toMatchObject([{ record: { feedback: [{ rating: 4 }] } }]);
  });

  test('answers an edit or a deletion with 409 and the server copy', async () => {
    const { rep, submit } = await withPhysician();
    const { record } = await submit();
    expect(await rep.change('visit', record.id, { nextSteps: 'Later thoughts' })).toMatchObject({
      status: 409,
      record,
    });
    expect(await rep.remove('visit', record.id)).toMatchObject({ status: 409, record });
  });

  test('takes only a review from a manager, and the first review stands', async () => {
    const { as, submit } = await withPhysician();
    const { record } = await submit({ checkInMocked: true });
    const review = (account, flagReview) =>
      as(account).change('visit', record.id, { flagReview, nextSteps: 'Rewritten' });

    expect((await review('rep', 'accepted')).status).toBe(403);
    expect((await review('manager', 'rejected')).record).toMatchObject({
      flagReview: 'rejected',
      nextSteps: null,
      reviewedBy: sampleId('manager'),
    });
    expect(await review('admin', 'accepted')).toMatchObject({
      status: 409,
      record: { flagReview: 'rejected' },
    });
  });
});

describe('clocks', () => {
  test('times in the future move back together, so the visit keeps its length', async () => {
    const { rep, physician } = await withPhysician();
    const visit = await rep.create(
      'visit',
      submittedVisitFields(physician, {}, Date.now() + DAY_MS)
    );
    expect(visit).toMatchObject({ durationMin: 10, flag: 'none' });
    expect(Date.parse(visit.submittedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('a check-in that the server holds is not moved by the submit', async () => {
    const { submit } = await withPhysician();
    const { record } = await submit({
      state: 'pending',
      checkInAt: toIso(Date.now()),
      checkInLat: northOfClinic(900).lat,
    });
    expect((await submit({}, record.id)).record).toMatchObject({
      checkInAt: record.checkInAt,
      flagReasons: ['far', 'tooShort'],
    });
  });
});
