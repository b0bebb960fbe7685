import { MINUTE_MS } from '../dates.js';
import { haversineM, pointAt } from '../geography.js';

export const FAR_M = 300;
const SHORTEST_VISIT_MS = 3 * MINUTE_MS;
export const NOT_MET_REASONS = ['absent', 'tooBusy', 'clinicClosed'];

const FLAG_OF_REASON = {
  'no location': 'far',
  'mock location': 'far',
  'no pin': 'far',
  far: 'far',
  duplicate: 'duplicate',
  tooShort: 'tooShort',
};

export const checkInPointOf = visit => pointAt(visit.checkInLat, visit.checkInLng);

/** Whether a visit counts in the figures. */
export const isValidVisit = visit =>
  visit.state === 'submitted' && (visit.flag === 'none' || visit.flagReview === 'accepted');

/** The visit with the pin that it is judged by, and its distance from it. */
export const measureVisit = (visit, pin) => {
  const checkIn = checkInPointOf(visit);
  return {
    ...visit,
    pinLat: pin?.lat ?? null,
    pinLng: pin?.lng ?? null,
    // Centimetres, so that floating-point noise cannot push exactly 300 m over the line.
    distanceM: checkIn && pin ? Math.round(haversineM(checkIn, pin) * 100) / 100 : null,
  };
};

export const visitLengthMs = visit => Date.parse(visit.submittedAt) - Date.parse(visit.checkInAt);

/** Every reason to flag a measured visit, the weightiest first. */
const flagReasonsOf = (visit, isDuplicate) =>
  [
    !checkInPointOf(visit) && 'no location',
    visit.checkInMocked && 'mock location',
    visit.pinLat === null && 'no pin',
    visit.distanceM > FAR_M && 'far',
    isDuplicate && 'duplicate',
    visitLengthMs(visit) < SHORTEST_VISIT_MS && 'tooShort',
  ].filter(Boolean);

/** The visit with its flags. A reason that nobody has reviewed yet opens the review. */
export const flagVisit = (visit, isDuplicate) => {
  const flagReasons = flagReasonsOf(visit, isDuplicate);
  if (!flagReasons.length) return { ...visit, flagReasons, flag: 'none', flagReview: null };
  const hasNewReason = flagReasons.some(reason => !visit.flagReasons.includes(reason));
  return {
    ...visit,
    flagReasons,
    flag: FLAG_OF_REASON[flagReasons[0]],
    flagReview: hasNewReason && visit.flagReview !== 'rejected' ? 'open' : visit.flagReview,
  };
};

/** What stops a report from being submitted, as a message per field. */
export const reportErrors = ({ products, feedback }, productNameOf) => {
  if (!products.length) return { products: 'Add at least one product you detailed' };
  const unrated = products.filter(
    ({ productId }) => !feedback.some(entry => entry.productId === productId && entry.rating)
  );
  const names = unrated.map(({ productId }) => productNameOf(productId)).join(', ');
  return unrated.length ? { feedback: `Add a feedback rating for ${names}` } : {};
};
