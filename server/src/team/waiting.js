import { findLongPinMoves } from '@dayround/domain';
import countBy from 'lodash/countBy.js';

const UNDECIDED = {
  cyclePlan: { status: 'submitted' },
  visit: { flagReview: 'open' },
  orderRequest: { status: 'open' },
};

/** By user id, how many plans, flagged visits, orders and pin moves await the caller's decision. */
export const countWaiting = async ({ store }, { viewer, setup }) => {
  const companyId = viewer.company.id;
  const ofTheTeam = { companyId, repId: viewer.people.map(({ id }) => id) };
  const work = [];
  for (const [type, where] of Object.entries(UNDECIDED))
    work.push(await store.find(type, { ...ofTheTeam, ...where }, { fields: ['repId'] }));

  const repinned = await store.find(
    'physician',
    { companyId, territoryId: viewer.territoryIds, 'history.field': 'pin' },
    { fields: ['id', 'history'] }
  );
  const isRep = userId => setup.get('user', userId)?.role === 'rep';
  const pinMoves = repinned
    .flatMap(physician => findLongPinMoves(physician, isRep))
    .filter(({ review }) => review === 'open');

  const authorIds = [...work.flat().map(({ repId }) => repId), ...pinMoves.map(({ by }) => by)];
  return countBy(authorIds.filter(viewer.oversees));
};
