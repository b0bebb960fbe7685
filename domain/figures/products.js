import memoize from 'lodash/memoize.js';
import sortBy from 'lodash/sortBy.js';
import sum from 'lodash/sum.js';
import uniqBy from 'lodash/uniqBy.js';

import { weekStartsIn } from './calendar.js';
import { feedbackOn } from './outcomes.js';
import { fraction, keyOfName } from './tallies.js';

const blankActivity = () => ({
  visits: 0,
  orders: 0,
  units: 0,
  ratingSum: 0,
  ratings: 0,
  lastCounted: null,
});

const blankShare = () => ({ ownRx: 0, categoryRx: 0, physicians: 0 });

const activityOf = ({ visits, orders, units, ratingSum, ratings }) => ({
  visits,
  orders,
  units,
  rating: fraction(ratingSum, ratings),
});

const shareOf = ({ ownRx, categoryRx, physicians }) => ({
  ...fraction(ownRx, categoryRx),
  physicians,
});

/** Lists `{ [start]: counts }` in order, where `counts` says how often 1 to 5 were given. */
export const listWeeks = countsByStart =>
  sortBy(Object.entries(countsByStart), 0).map(([start, counts]) => ({
    start,
    counts,
    rating: fraction(sum(counts.map((count, index) => count * (index + 1))), sum(counts)),
  }));

const figuresOf = (sums, line) => {
  const [share, previousShare] = [sums.share, sums.previousShare].map(shareOf);
  return {
    productId: sums.product.id,
    name: sums.product.name,
    line,
    ...activityOf(sums.own),
    visitTarget: fraction(sums.own.visits, sums.visitTarget),
    unitTarget: fraction(sums.own.units, sums.unitTarget),
    share,
    previousShare,
    shareChange: share.whole && previousShare.whole ? share.ratio - previousShare.ratio : null,
    weeks: listWeeks(sums.weeks),
  };
};

const blankSums = (product, line) => {
  const own = blankActivity();
  return {
    product,
    own,
    line,
    levels: [own, line],
    visitTarget: 0,
    unitTarget: 0,
    share: blankShare(),
    previousShare: blankShare(),
    weeks: {},
  };
};

const BY_LINE_AND_NAME = [
  ({ line }) => !line.key,
  'line.key',
  ({ product }) => keyOfName(product.name),
  'product.id',
];

/**
 * Adds up by product and by line the records that count. A visit or order with two products of a
 * line counts once for the line. Products that nothing names are left out: a catalogue can be long.
 */
export const startProductSums = ({ products, cycle }) => {
  const productsById = new Map(products.map(product => [product.id, product]));
  const weekStartOf = weekStartsIn(cycle);
  const lineOf = memoize(key => ({ key, ...blankActivity() }));
  const started = new Map();

  const startSums = id => {
    // Mid-sync, a phone may hold a record before the product that it names.
    const product = productsById.get(id) ?? { id, name: '', line: '' };
    return started.set(id, blankSums(product, lineOf(keyOfName(product.line)))).get(id);
  };
  const sumsOf = id => started.get(id) ?? startSums(id);

  return {
    addVisit: visit =>
      visit.products.forEach(({ productId }) => {
        const { levels, weeks } = sumsOf(productId);
        const { rating } = feedbackOn(visit, productId);
        for (const level of levels) {
          if (level.lastCounted !== visit) level.visits += 1;
          level.lastCounted = visit;
          level.ratingSum += rating;
          level.ratings += 1;
        }
        (weeks[weekStartOf(visit.day)] ??= [0, 0, 0, 0, 0])[rating - 1] += 1;
      }),

    addOrder: order =>
      order.lines.forEach(({ productId, qty }) => {
        for (const level of sumsOf(productId).levels) {
          if (level.lastCounted !== order) level.orders += 1;
          level.lastCounted = order;
          level.units += qty;
        }
      }),

    addTarget: ({ productId, visitTarget, unitTarget }) => {
      const sums = sumsOf(productId);
      sums.visitTarget += visitTarget;
      sums.unitTarget += unitTarget;
    },

    addEntry: ({ productId, ownRx, categoryRx }, figure) => {
      const share = sumsOf(productId)[figure];
      share.ownRx += ownRx;
      share.categoryRx += categoryRx;
      share.physicians += 1;
    },

    finish: () => {
      const sorted = sortBy(Array.from(started.values()), BY_LINE_AND_NAME);
      const lineNames = new Map(
        uniqBy(sorted, 'line').map(({ line, product }) => [line, product.line.trim()])
      );
      return {
        products: sorted.map(sums => figuresOf(sums, lineNames.get(sums.line))),
        lines: Array.from(lineNames, ([line, name]) => ({ line: name, ...activityOf(line) })),
      };
    },
  };
};
