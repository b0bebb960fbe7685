import { isValidVisit } from '../rules/visits.js';

// An outcome is why a record was counted or left out. Figures and their explanations both go by
// these functions, so they cannot disagree.

const COUNTED = ['valid', 'visited', 'atFrequency', 'approved', 'delivered', 'entered'];
const RATED = ['rated1', 'rated2', 'rated3', 'rated4', 'rated5'];

/** What can keep a visit that was begun from counting, the likeliest to count in the end first. */
export const SETBACKS = ['awaitingReview', 'unsubmitted', 'rejected'];

export const VISIT_OUTCOMES = ['valid', ...SETBACKS, 'missed', 'overdue', 'planned'];

/** In the order that explanations list them. */
export const OUTCOMES = [
  ...new Set([
    ...COUNTED,
    ...RATED,
    ...['belowFrequency', 'awaitingApproval'],
    ...VISIT_OUTCOMES,
    ...['notVisited', 'request', 'noEntry', 'unassigned', 'archived', 'addedLater'],
  ]),
];

const COUNTED_OUTCOMES = new Set([...COUNTED, ...RATED]);

export const isCounted = outcome => COUNTED_OUTCOMES.has(outcome);

export const visitOutcome = (visit, { endedAt, today }) => {
  if (isValidVisit(visit)) return 'valid';
  if (visit.state === 'submitted')
    return visit.flagReview === 'rejected' ? 'rejected' : 'awaitingReview';
  if (visit.state === 'pending') return 'unsubmitted';
  if (endedAt) return 'missed';
  return visit.day < today ? 'overdue' : 'planned';
};

export const ratingOutcome = (rating, outcomeOfVisit) =>
  outcomeOfVisit === 'valid' ? RATED[rating - 1] : outcomeOfVisit;

export const orderOutcome = ({ kind, status }) => {
  if (kind === 'request') return 'request';
  return status === 'open' ? 'awaitingApproval' : status;
};

/** Looked up by detailed product, since a report may keep feedback on one that was taken off it. */
export const feedbackOn = (visit, productId) =>
  visit.feedback.find(entry => entry.productId === productId);
