import range from 'lodash/range.js';

import {
  AFTER_MARCH,
  entry,
  explain,
  figuresOf,
  order,
  outcomesIn,
  physician,
  target,
  visit,
} from './figures.fixtures.js';
import { behindPace, narrowToProduct } from './index.js';

// Every expected value here follows from the definitions in docs/figures.md by arithmetic alone.

describe('coverage', () => {
  const records = {
    physician: [
      ...['twice', 'accepted', 'by another', 'flagged', 'refused', 'draft', 'planned', 'early'].map(
        name => physician(name)
      ),
      physician('retired', { archived: true }),
      physician('vacant', { ownerRepId: null }),
      physician('elsewhere', { ownerRepId: 'zed', territoryId: 'east' }),
    ],
    visit: [
      visit('twice', { day: '2027-03-01' }),
      visit('twice'),
      visit('accepted', { flagReview: 'accepted' }),
      visit('by another', { repId: 'zed' }),
      visit('flagged', { flagReview: 'rejected' }),
      visit('flagged', { flagReview: 'open' }),
      visit('refused', { flagReview: 'rejected' }),
      visit('draft', { state: 'pending' }),
      visit('planned', { state: 'new' }),
      visit('early', { day: '2027-02-28' }),
      visit('retired'),
      visit('elsewhere'),
    ],
  };

  test('is active assigned physicians with a valid visit, over all of them', () => {
    expect(figuresOf(records).coverage).toEqual({ part: 3, whole: 8, ratio: 0.375 });
  });

  test('says why each of the others was left out', () => {
    expect(outcomesIn(explain(records, { figure: 'coverage', show: 'leftOut' }))).toEqual([
      'flagged: awaitingReview',
      'draft: unsubmitted',
      'refused: rejected',
      'early: notVisited',
      'planned: notVisited',
      'vacant: unassigned',
      'retired: archived',
    ]);
  });

  test("for a team adds up physicians, and does not average its members' percentages", () => {
    const bens = range(4).map(n => physician(`b${n}`, { ownerRepId: 'ben', territoryId: 'south' }));
    const team = { physician: [physician('a'), ...bens], visit: [visit('a'), visit('b0')] };
    expect(figuresOf(team)).toMatchObject({
      coverage: { ratio: 0.4 },
      coverageByRep: { ana: { ratio: 1 }, ben: { ratio: 0.25 } },
    });
    expect(figuresOf(team, { repId: 'ben' }).coverage.ratio).toBe(0.25);
  });
});

test('six calls on one physician fill attainment, but leave the other below frequency', () => {
  const { classes } = figuresOf({
    physician: [physician('a1'), physician('a2'), physician('b', { class: 'B' })],
    visit: [...range(6).map(() => visit('a1')), visit('b'), visit('b', { flagReview: 'open' })],
  });
  expect(classes).toMatchObject([
    { class: 'A', attainment: { part: 6, whole: 6, ratio: 1 }, atFrequency: { part: 1, whole: 2 } },
    { class: 'B', attainment: { ratio: 0.5 }, atFrequency: { part: 0, whole: 1 } },
    { class: 'C', attainment: { ratio: null }, atFrequency: { ratio: null } },
  ]);
});

test("an ended cycle goes by its last moment in the company's time zone", () => {
  const [lastMoment, nextDay] = ['2027-03-28T14:59:59.999Z', '2027-03-28T15:00:00.000Z'];
  const changed = (name, field, from, to, at) =>
    physician(name, { [field]: to, history: [{ field, from, to, at }] });
  const records = {
    physician: [
      changed('archived in time', 'archived', false, true, lastMoment),
      changed('archived later', 'archived', false, true, nextDay),
      changed('demoted later', 'class', 'A', 'C', nextDay),
      changed('given away later', 'ownerRepId', 'ana', 'zed', nextDay),
      changed('received later', 'ownerRepId', 'zed', 'ana', nextDay),
      physician('added later', { createdAt: nextDay }),
    ],
    visit: [visit('given away later', { day: '2027-03-28' }), visit('received later')],
  };
  expect(figuresOf(records, AFTER_MARCH)).toMatchObject({
    coverage: { part: 1, whole: 3 },
    classes: [{ attainment: { part: 1, whole: 9 } }, {}, { attainment: { whole: 0 } }],
  });
});

test('a New visit is overdue after its day, and missed only after the last day', () => {
  const days = ['2027-02-26', '2027-03-09', '2027-03-10', '2027-03-28'];
  const records = { visit: days.map(day => visit('a', { state: 'new', ratings: {}, day })) };
  const on = today => figuresOf(records, { today }).visits;
  expect(on('2027-03-10')).toMatchObject({ overdue: 1, planned: 2, missed: 0 });
  expect(on('2027-03-28')).toMatchObject({ overdue: 2, planned: 1, missed: 0 });
  expect(on('2027-03-29')).toMatchObject({ overdue: 0, planned: 0, missed: 3 });
});

describe('products', () => {
  const records = {
    visit: [
      visit('a', { ratings: { corvanta: 5, tensoril: 2 }, day: '2027-03-07' }),
      visit('b', { ratings: { corvanta: 4, lipexa: 1 }, day: '2027-03-08' }),
      visit('c', { ratings: { corvanta: 3 }, repId: 'ben', comment: 'Too dear' }),
      visit('d', { ratings: { corvanta: 1 }, flagReview: 'open' }),
      visit('e', { ratings: { corvanta: 1 }, repId: 'zed' }),
      visit('f', { ratings: { corvanta: null }, state: 'pending' }),
      visit('g', { ratings: { corvanta: 1, lipexa: 2 }, products: [{ productId: 'lipexa' }] }),
    ],
    orderRequest: [
      order('approved', { corvanta: 100, tensoril: 7 }),
      order('delivered', { corvanta: 50 }, { repId: 'ben' }),
      order('open', { corvanta: 1000 }),
      order('rejected', { corvanta: 2000 }),
      order('approved', { corvanta: 4000 }, { kind: 'request' }),
      order('approved', { corvanta: 8000 }, { day: '2027-02-26' }),
    ],
    target: [
      target('ana', 10, 400),
      target('ben', 2, 100),
      target('zed', 99, 99),
      target('ana', 99, 99, 'february'),
    ],
  };
  const figures = figuresOf(records);

  test('actuals are valid visits and approved or delivered units, over the summed targets', () => {
    expect(figures.products[0]).toMatchObject({
      visitTarget: { part: 3, whole: 12, ratio: 0.25 },
      unitTarget: { part: 150, whole: 500, ratio: 0.3 },
    });
    expect(explain(records, { figure: 'orders', productId: 'corvanta' })).toMatchObject({
      total: { part: 150, whole: 500 },
      counts: { approved: 1, delivered: 1, awaitingApproval: 1, rejected: 1, request: 1 },
    });
  });

  test('a line counts a visit or order once, however its name was typed', () => {
    expect(figures.products).toMatchObject([
      { name: 'Corvanta', line: 'Heart', visits: 3, orders: 2, rating: { ratio: 4 } },
      { name: 'Tensoril', line: 'Heart', visits: 1, orders: 1, rating: { ratio: 2 } },
      { name: 'Lipexa', line: 'Metabolic', visits: 2, orders: 0, rating: { ratio: 1.5 } },
    ]);
    expect(figures.lines).toMatchObject([
      { line: 'Heart', visits: 3, orders: 2, units: 157, rating: { ratio: 3.5 } },
      { line: 'Metabolic', visits: 2, orders: 0, units: 0 },
    ]);
  });

  test('ratings are spread by week, for all products or for one', () => {
    expect(figures.weeks).toMatchObject([
      { start: '2027-03-01', counts: [0, 2, 1, 0, 1], rating: { ratio: 3 } },
      { start: '2027-03-08', counts: [1, 0, 0, 1, 0], rating: { ratio: 2.5 } },
    ]);
    expect(narrowToProduct(figures, 'tensoril')).toMatchObject({
      lines: [{ line: 'Heart', visits: 1, units: 7 }],
      weeks: [{ start: '2027-03-01', counts: [0, 1, 0, 0, 0] }],
    });
  });

  test('ratings are listed with comments first, and then the newest', () => {
    const explanation = explain(records, { figure: 'ratings', productId: 'corvanta' });
    expect(outcomesIn(explanation)).toEqual(['c: rated3', 'b: rated4', 'a: rated5']);
    expect(explanation.rows[0].comment).toBe('Too dear');
  });

  test('a product is listed when it has figures in the cycle, retired or not', () => {
    const { products } = figuresOf({ orderRequest: [order('approved', { oldex: 3 })] });
    expect(products).toMatchObject([{ name: 'Oldex', units: 3 }]);
  });
});

test('market share sums prescriptions, and is compared with the cycle just before', () => {
  const records = {
    physician: [
      physician('a'),
      physician('b', { archived: true }),
      physician('c'),
      physician('z', { ownerRepId: 'zed' }),
    ],
    marketShareEntry: [
      entry('a', 30, 120),
      entry('b', 45, 80),
      entry('z', 9, 9),
      entry('a', 10, 100, 'february'),
      entry('c', 40, 100, 'february'),
      entry('a', 9, 9, 'january'),
    ],
  };
  expect(figuresOf(records).products[0]).toMatchObject({
    share: { part: 75, whole: 200, ratio: 0.375, physicians: 2 },
    previousShare: { ratio: 0.25, physicians: 2 },
    shareChange: 0.125,
  });
  expect(
    explain(records, { figure: 'share', productId: 'corvanta', show: 'leftOut' }).rows
  ).toMatchObject([{ name: 'c', outcome: 'noEntry', previousShare: { ratio: 0.4 } }]);
});

test('a zero denominator gives no ratio', () => {
  const { coverage, products } = figuresOf({
    physician: [physician('a', { archived: true })],
    marketShareEntry: [entry('a', 0, 0), entry('a', 1, 2, 'february')],
    orderRequest: [order('approved', { corvanta: 5 })],
  });
  const { share, rating, visitTarget, unitTarget, shareChange } = products[0];
  const ratios = [coverage, share, rating, visitTarget, unitTarget].map(({ ratio }) => ratio);
  expect([...ratios, shareChange]).toEqual(Array(6).fill(null));
});

test.each([
  ['2027-02-27', [1, 2, 3, 4, 5], 0, 20],
  ['2027-03-01', [1, 2, 3, 4, 5], 1, 20],
  ['2027-03-14', [1, 2, 3, 4, 5], 10, 20],
  ['2027-03-14', [6, 7, 1, 2, 3, 4], 12, 24],
  ['2027-03-05', [7, 1, 2, 3, 4], 4, 20],
  ['2027-05-01', [1, 2, 3, 4, 5], 20, 20],
])('the pace on %s, working on days %j, is %i of %i', (today, workingDays, part, whole) => {
  expect(figuresOf({}, { today, workingDays }).pace).toMatchObject({ part, whole });
});

test('an actual is behind the pace only by whole visits or units', () => {
  const behind = (part, whole) => behindPace({ part, whole }, { part: 7, whole: 20 });
  expect([behind(30, 100), behind(35, 100), behind(60, 100), behind(3, 10)]).toEqual([5, 0, 0, 0]);
});

test('the pages of a long explanation hold every row once, in order', () => {
  const names = range(3000).map(n => `Dr ${String((n * 7) % 3000).padStart(4, '0')}`);
  const records = { physician: names.map(name => physician(name)) };
  const listed = [];
  for (let offset = 0; offset !== null;) {
    const page = explain(records, { figure: 'coverage', show: 'notVisited', offset, limit: 750 });
    listed.push(...page.rows.map(({ name }) => name));
    offset = page.nextOffset;
  }
  expect(listed).toEqual(names.sort());
});
