import {
  entry,
  explain,
  figuresOf,
  order,
  outcomesIn,
  physician,
  target,
  visit,
} from './figures.fixtures.js';
import { narrowToProduct } from './index.js';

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
