import fc from 'fast-check';
import chunk from 'lodash/chunk.js';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';

import { addDays, daysBetween, eachDay, weekdayOf } from '../dates.js';
import { pinOf } from '../geography.js';
import { pathLengthM } from '../routes/driving.js';
import { optimiseRoute } from '../routes/optimiseRoute.js';
import { findShortfalls } from '../rules/frequency.js';
import { middleOf } from './middleOf.js';
import { planCycle } from './planCycle.js';
import { reviewPlan } from './reviewPlan.js';

const MONDAY = '2027-03-01';
const USUAL = { A: 3, B: 2, C: 1 };

const workingWeeks = count =>
  eachDay(MONDAY, addDays(MONDAY, 7 * count - 1)).filter(day => weekdayOf(day) <= 5);

const territory = (count, classes = 'ABCCB') =>
  range(count).map(index => ({
    id: `p${index}`,
    class: classes[index % classes.length],
    lat: 40 + ((index * 37) % 101) / 1000,
    lng: -3 + ((index * 59) % 103) / 1000,
  }));

const plan = async input => {
  const planned = await planCycle({ requiredFreq: USUAL, effort: 0.05, ...input });
  const added = planned.map(({ physicianId, plannedDate: day }) => ({ physicianId, day }));
  const visits = [...(input.visits ?? []), ...added];
  const loads = input.days.map(day => countBy(visits, 'day')[day] ?? 0);
  return { added, loads, ...reviewPlan({ requiredFreq: USUAL, ...input, visits }) };
};

const daysOf = (visits, id) =>
  visits.filter(visit => visit.physicianId === id).map(({ day }) => day);
const isClear = (day, others) => others.every(other => Math.abs(daysBetween(day, other)) >= 4);

const point = fc.record({
  lat: fc.nat(40).map(step => 40 + step / 100),
  lng: fc.nat(40).map(step => step / 100),
});

// Any calendar, from one day to six weeks with holes, part-planned or not.
const cycles = fc
  .array(
    fc.record({ name: fc.constantFrom('A', 'B', 'C'), pin: fc.option(point), odds: fc.nat(9) }),
    { minLength: 1, maxLength: 30, size: 'max' }
  )
  .map(drawn =>
    drawn.map(({ name, pin, odds }, index) => ({
      id: `p${index}`,
      class: name,
      archived: odds === 5,
      lat: null,
      lng: null,
      ...pin,
    }))
  )
  .chain(physicians =>
    fc.record({
      physicians: fc.constant(physicians),
      start: fc.option(point),
      days: fc.subarray(workingWeeks(6), { minLength: 1 }),
      requiredFreq: fc.record({ A: fc.nat(6), B: fc.nat(3), C: fc.nat(2) }),
      isEven: fc.boolean(),
      visits: fc.array(
        fc.record({
          physicianId: fc.constantFrom(...physicians.map(({ id }) => id)),
          day: fc.constantFrom(...workingWeeks(6)),
        })
      ),
    })
  );

test('any cycle gets exactly the visits it lacks, on its days, apart wherever they can be', () =>
  fc.assert(
    fc.asyncProperty(cycles, async cycle => {
      const { added, shortfalls } = await plan(cycle);
      const lacking = findShortfalls(cycle);
      expect(shortfalls).toEqual([]);
      expect(added).toHaveLength(sumBy(lacking, 'missing'));
      expect(cycle.days).toEqual(expect.arrayContaining(added.map(({ day }) => day)));

      lacking.forEach(({ physician: { id }, missing }) => {
        const taken = daysOf(cycle.visits, id);
        const countClear = days =>
          days.reduce((kept, day) => (isClear(day, kept) ? [...kept, day] : kept), taken).length -
          taken.length;
        expect(countClear(daysOf(added, id)) === missing).toBe(countClear(cycle.days) >= missing);
      });
    }),
    { seed: 1, numRuns: 100 }
  ));

test('any fresh plan has each day in its shortest order, and comes out the same twice', () =>
  fc.assert(
    fc.asyncProperty(cycles, async ({ visits, ...cycle }) => {
      const { added } = await plan(cycle);
      expect((await plan(cycle)).added).toEqual(added);

      const start = cycle.start ?? middleOf(cycle.physicians);
      for (const ofDay of Object.values(groupBy(added, 'day'))) {
        const stops = ofDay
          .map(({ physicianId }) => cycle.physicians.find(({ id }) => id === physicianId))
          .filter(pinOf);
        const { distanceM } = await optimiseRoute({ stops, start });
        if (stops.length <= 20) expect(pathLengthM(stops, start)).toBeCloseTo(distanceM, 0);
      }
    }),
    { seed: 2, numRuns: 25 }
  ));

test('with three weeks or more, any territory is planned evenly and without a warning', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 55 }),
      fc.constantFrom('ABCCB', 'AAB', 'A', 'B'),
      fc.integer({ min: 3, max: 13 }),
      fc.boolean(),
      async (count, classes, weeks, isEven) => {
        const days = workingWeeks(weeks);
        const { added, loads, warnings } = await plan({
          physicians: territory(count, classes),
          days,
          isEven,
        });
        expect(warnings).toEqual([]);
        expect(Math.max(...loads)).toBe(Math.ceil(added.length / days.length));
        if (isEven) expect(Math.min(...loads)).toBe(Math.floor(added.length / days.length));
      }
    ),
    { seed: 3, numRuns: 60 }
  ));

test('one week holds 12 class B and 36 class C physicians in the only way that warns of nothing', async () => {
  const { loads, warnings } = await plan({
    physicians: territory(48, 'CCCB'),
    days: workingWeeks(1),
  });
  expect(loads).toEqual([12, 12, 12, 12, 12]);
  expect(warnings).toEqual([]);
});

test('visits that have to be close do not crowd a day as well', async () => {
  const { loads } = await plan({ physicians: territory(15, 'A'), days: workingWeeks(1) });
  expect(loads).toEqual([9, 9, 9, 9, 9]);
});

test("in a three-month cycle a physician's visits are weeks apart", async () => {
  const physicians = territory(40, 'A');
  const { added } = await plan({ physicians, days: workingWeeks(13) });
  physicians.forEach(({ id }) => {
    const [first, second, third] = daysOf(added, id);
    expect(Math.min(daysBetween(first, second), daysBetween(second, third))).toBeGreaterThan(12);
  });
});

test('a day is not left empty when filling it adds no driving', async () => {
  const start = { lat: 40, lng: -3 };
  const physicians = territory(21, 'C').map((physician, index) =>
    index < 15 ? physician : { ...physician, ...start }
  );
  const { loads } = await plan({ start, physicians, days: workingWeeks(2), effort: 0.5 });
  expect(loads).not.toContain(0);
});

test('the free days of a small territory are spread between its working days', async () => {
  const { loads } = await plan({ physicians: territory(22, 'C'), days: workingWeeks(4) });
  expect(loads).toContain(0);
  expect(loads.join('')).not.toContain('00');
  chunk(loads, 5).forEach(week => expect(sum(week)).toBeGreaterThanOrEqual(4));
});

test('a new visit joins a placed one at the same hospital', async () => {
  const physicians = territory(10, 'C');
  const days = workingWeeks(2);
  const { added } = await plan({
    days,
    physicians: [...physicians, { ...physicians[6], id: 'colleague' }],
    visits: physicians.map(({ id }, index) => ({ physicianId: id, day: days[index] })),
  });
  expect(added).toEqual([{ physicianId: 'colleague', day: days[6] }]);
});

test('progress only rises, and the caller can stop the work', async () => {
  const shares = [];
  const onProgress = share => {
    shares.push(share);
    if (share > 0.5) throw new Error('Stop');
  };
  await expect(
    plan({ physicians: territory(20), days: workingWeeks(4), onProgress })
  ).rejects.toThrow('Stop');
  expect(shares).toEqual([...shares].sort((first, second) => first - second));
});

test.each([
  [{ physicians: territory(1), days: [] }, 'No working day is left in this cycle'],
  [{ physicians: territory(2001), days: [MONDAY] }, 'At most 2000 physicians'],
])('a cycle that cannot be planned is refused with the reason', (input, message) =>
  expect(plan(input)).rejects.toThrow(message)
);

test('the middle of a territory across the 180° meridian is inside it', () => {
  expect(
    middleOf([
      { lat: -17, lng: 179 },
      { lat: -17, lng: -178 },
    ]).lng
  ).toBeCloseTo(-179.5);
});
