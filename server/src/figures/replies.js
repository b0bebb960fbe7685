import { CLASSES, OUTCOMES, VISIT_OUTCOMES, fields } from '@dayround/domain';

import { described, holding, integer, mapOf, named, number, string } from '../http/replies.js';

const { boolean, day, id, listOf, oneOf, optional, shape } = fields;

const countsOf = names => Object.fromEntries(names.map(name => [name, integer]));

const working = {
  part: integer,
  whole: integer,
  ratio: described('Null when `whole` is 0', optional(number)),
};
const fraction = named('Fraction', shape(working));
const share = named('Share', shape({ ...working, physicians: integer }));
const activity = { line: string, ...countsOf(['visits', 'orders', 'units']), rating: fraction };

const week = shape({
  start: day,
  counts: described('How often 1 to 5 were given', listOf(integer)),
  rating: fraction,
});
const weeks = listOf(named('RatedWeek', week));

const product = shape({
  productId: id,
  name: string,
  ...activity,
  visitTarget: fraction,
  unitTarget: fraction,
  share,
  previousShare: share,
  shareChange: optional(number),
  weeks,
});

export const figuresReply = shape({
  cycleId: id,
  previousCycleId: optional(id),
  hasEnded: boolean,
  pace: fraction,
  coverage: fraction,
  coverageByRep: described("By the owner's id", mapOf(fraction)),
  classes: listOf(shape({ class: oneOf(CLASSES), attainment: fraction, atFrequency: fraction })),
  visits: shape(countsOf(VISIT_OUTCOMES)),
  products: listOf(product),
  lines: listOf(shape(activity)),
  weeks,
});

const row = holding(
  { id: string, outcome: oneOf(OUTCOMES), name: optional(string), repId: optional(id) },
  {
    ...{ physicianId: id, visitId: id, orderId: id, productId: id },
    ...{ class: oneOf(CLASSES), day, comment: string },
    ...countsOf(['required', 'valid', 'awaitingReview', 'unsubmitted', 'rejected']),
    ...countsOf(['units', 'rating']),
    share: optional(shape(working)),
    previousShare: optional(shape(working)),
  }
);

export const explanationReply = shape({
  total: fraction,
  counts: described('The number of rows of each outcome', mapOf(integer)),
  rows: listOf(row),
  nextOffset: described('Null on the last page', optional(integer)),
});
