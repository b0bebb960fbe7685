import sumBy from 'lodash/sumBy.js';

import { weekStartsIn } from './calendar.js';
import { feedbackOn, isCounted, orderOutcome, ratingOutcome, visitOutcome } from './outcomes.js';
import { fraction, keyOfName } from './tallies.js';

// The figures that are explained by visits and orders. See explanation.js for what a listing is.

/** Returns whether something with a `productId` is of the subject's product or line. */
const concerning = ({ products }, { productId, line }) => {
  const ids = new Set(
    products
      .filter(product => !productId || product.id === productId)
      .filter(product => line === undefined || keyOfName(product.line) === keyOfName(line))
      .map(({ id }) => id)
  );
  return item => ids.has(item.productId);
};

const visitRowOf = ({ id, physicianName, repId, day }) => ({
  id,
  visitId: id,
  name: physicianName,
  repId,
  day,
});

/** Sums what `amountOf` gives for the frame's work, against a single product's `targetField`. */
const againstTarget = (frame, { productId }, { type, targetField, amountOf }) => {
  let [actual, targeted] = [0, 0];
  return {
    take: {
      [type]: record => {
        if (frame.holdsWork(record)) actual += amountOf(record);
      },
      target: target => {
        if (target.productId === productId && frame.holdsTarget(target))
          targeted += target[targetField];
      },
    },
    finish: () => fraction(actual, targeted),
  };
};

export const visits = (frame, subject, list) => {
  const isConcerned = concerning(frame, subject);
  const isEveryVisit = !subject.productId && subject.line === undefined;
  const amountOf = visit => {
    if (!isEveryVisit && !visit.products.some(isConcerned)) return 0;
    const outcome = visitOutcome(visit, frame);
    list(outcome, () => visitRowOf(visit));
    return isCounted(outcome) ? 1 : 0;
  };
  return againstTarget(frame, subject, { type: 'visit', targetField: 'visitTarget', amountOf });
};

export const orders = (frame, subject, list) => {
  const isConcerned = concerning(frame, subject);
  const amountOf = order => {
    const { id, customerName: name, repId, day, lines } = order;
    const units = sumBy(lines.filter(isConcerned), 'qty');
    const outcome = orderOutcome(order);
    if (units) list(outcome, () => ({ id, orderId: id, name, repId, day, units }));
    return isCounted(outcome) ? units : 0;
  };
  return againstTarget(frame, subject, {
    type: 'orderRequest',
    targetField: 'unitTarget',
    amountOf,
  });
};

export const ratings = (frame, subject, list) => {
  const isConcerned = concerning(frame, subject);
  const weekStartOf = weekStartsIn(frame.cycle);
  let [ratingSum, count] = [0, 0];

  const takeVisit = visit => {
    if (!frame.holdsWork(visit) || (subject.week && weekStartOf(visit.day) !== subject.week))
      return;
    visit.products.filter(isConcerned).forEach(({ productId }) => {
      const { rating, comment } = feedbackOn(visit, productId) ?? {};
      if (!rating) return;
      const outcome = ratingOutcome(rating, visitOutcome(visit, frame));
      const id = `${visit.id} ${productId}`;
      list(outcome, () =>
        Object.assign(visitRowOf(visit), { id, productId, rating, comment: comment?.trim() ?? '' })
      );
      if (!isCounted(outcome)) return;
      ratingSum += rating;
      count += 1;
    });
  };
  return { take: { visit: takeVisit }, finish: () => fraction(ratingSum, count) };
};
