import countBy from 'lodash/countBy.js';

export const CLASSES = ['A', 'B', 'C'];

export const shortfallText = missing =>
  `${missing} more ${missing === 1 ? 'visit' : 'visits'} needed`;

/** Whether a visit fills a place in the plan. A rejected one has to be made again. */
export const countsTowardPlan = visit => visit.flagReview !== 'rejected';

/** The active physicians whom one cycle's `visits` leave below their class frequency. */
export const findShortfalls = ({ physicians, visits, requiredFreq }) => {
  const planned = countBy(visits.filter(countsTowardPlan), 'physicianId');
  return physicians
    .filter(physician => !physician.archived)
    .map(physician => ({
      physician,
      missing: requiredFreq[physician.class] - (planned[physician.id] ?? 0),
    }))
    .filter(({ missing }) => missing > 0);
};
