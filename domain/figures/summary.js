import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import sum from 'lodash/sum.js';
import unzip from 'lodash/unzip.js';

import { paceOf } from './calendar.js';
import { reachOf } from './coverage.js';
import { VISIT_OUTCOMES, isCounted, orderOutcome, visitOutcome } from './outcomes.js';
import { listWeeks, startProductSums } from './products.js';
import { startStandings } from './standings.js';

const weeksOf = products => {
  const byStart = groupBy(
    products.flatMap(({ weeks }) => weeks),
    'start'
  );
  return listWeeks(mapValues(byStart, parts => unzip(parts.map(({ counts }) => counts)).map(sum)));
};

/** A tally of every figure on the dashboard. docs/figures.md defines them. */
export const startFigures = frame => {
  const standings = startStandings(frame);
  const sums = startProductSums(frame);
  const visits = Object.fromEntries(VISIT_OUTCOMES.map(outcome => [outcome, 0]));

  return {
    take: {
      physician: standings.take.physician,
      visit: visit => {
        standings.take.visit(visit);
        if (!frame.holdsWork(visit)) return;
        const outcome = visitOutcome(visit, frame);
        visits[outcome] += 1;
        if (isCounted(outcome)) sums.addVisit(visit);
      },
      orderRequest: order => {
        if (frame.holdsWork(order) && isCounted(orderOutcome(order))) sums.addOrder(order);
      },
      target: target => {
        if (frame.holdsTarget(target)) sums.addTarget(target);
      },
      marketShareEntry: entry => {
        const figure = standings.figureOfEntry(entry);
        if (figure) sums.addEntry(entry, figure);
      },
    },

    finish: () => {
      const { products, lines } = sums.finish();
      return {
        cycleId: frame.cycle.id,
        previousCycleId: frame.previousCycleId,
        hasEnded: Boolean(frame.endedAt),
        pace: paceOf(frame),
        ...reachOf(standings.finish()),
        visits,
        products,
        lines,
        weeks: weeksOf(products),
      };
    },
  };
};

/** The figures with only one product's, or all of them if there is no `productId`. */
export const narrowToProduct = (figures, productId) => {
  if (!productId) return figures;
  const products = figures.products.filter(product => product.productId === productId);
  return {
    ...figures,
    products,
    lines: products.map(product => pick(product, 'line', 'visits', 'orders', 'units', 'rating')),
    weeks: weeksOf(products),
  };
};
