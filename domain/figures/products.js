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

const figuresOf = sums => {
  const [share, previousShare] = [sums.share, sums.previousShare].map(shareOf);
  return {
    productId: sums.product.id,
    name: sums.product.name,
    line: sums.line.name,
    ...activityOf(sums.own),
    visitTarget: fraction(sums.own.visits, sums.visitTarget),
    unitTarget: fraction(sums.own.units, sums.unitTarget),
    share,
    previousShare,
    shareChange: share.whole && previousShare.whole ? share.ratio - previousShare.ratio : null,
    weeks: listWeeks(sums.weeks),
  };
};

const isWorthShowing = ({ product, own, visitTarget, unitTarget, share }) =>
  !(product.retired || product.isCompetitor) ||
  own.visits + own.orders + visitTarget + unitTarget + share.physicians > 0;

const blankSumsOf = products => {
  const lines = new Map();
  const sorted = sortBy(products, [p => keyOfName(p.line), p => keyOfName(p.name), 'id']);
  return sorted.map(product => {
    const key = keyOfName(product.line);
    if (!lines.has(key)) lines.set(key, { name: product.line.trim(), ...blankActivity() });
    const [own, line] = [blankActivity(), lines.get(key)];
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
  });
};

/**
 * Adds up by product and by line the records that count. A visit or order with two products of a
 * line counts once for the line.
 */
export const startProductSums = ({ products, cycle }) => {
  const sumsOf = new Map(blankSumsOf(products).map(sums => [sums.product.id, sums]));
  const weekStartOf = weekStartsIn(cycle);
  // Mid-sync, a phone may hold a record before the product that it names.
  const [unknown] = blankSumsOf([{ name: '', line: '' }]);

  return {
    addVisit: visit =>
      visit.products.forEach(({ productId }) => {
        const { levels, weeks } = sumsOf.get(productId) ?? unknown;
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
        for (const level of (sumsOf.get(productId) ?? unknown).levels) {
          if (level.lastCounted !== order) level.orders += 1;
          level.lastCounted = order;
          level.units += qty;
        }
      }),

    addTarget: ({ productId, visitTarget, unitTarget }) => {
      const sums = sumsOf.get(productId) ?? unknown;
      sums.visitTarget += visitTarget;
      sums.unitTarget += unitTarget;
    },

    addEntry: ({ productId, ownRx, categoryRx }, figure) => {
      const share = (sumsOf.get(productId) ?? unknown)[figure];
      share.ownRx += ownRx;
      share.categoryRx += categoryRx;
      share.physicians += 1;
    },

    finish: () => {
      const shown = Array.from(sumsOf.values()).filter(isWorthShowing);
      return {
        products: shown.map(figuresOf),
        lines: uniqBy(shown, 'line').map(({ line }) => ({ line: line.name, ...activityOf(line) })),
      };
    },
  };
};
