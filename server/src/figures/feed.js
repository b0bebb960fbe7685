import { feedTally } from '@dayround/domain';
import chunk from 'lodash/chunk.js';

// A batch is counted and let go before the next is read, so memory follows the batch's size.
const PEOPLE_PER_BATCH = 20;

const VISIT_FIELDS = ['id', 'physicianId', 'repId', 'day', 'state', 'flag', 'flagReview'];

/** Physicians who were the frame's on its last day may since have been moved, or deleted. */
const findDeparted = async (find, { endedAt, personIds, territoryIds }, fields) => {
  const since = { updatedAt: { gt: endedAt } };
  const [changed, deleted] = await Promise.all([
    find('physician', { ...since, 'history.from': [...personIds, ...territoryIds] }, fields),
    find('deletedRecord', { ...since, type: 'physician' }, ['record']),
  ]);
  return [
    ...changed.filter(({ territoryId }) => !territoryIds.includes(territoryId)),
    ...deleted.map(({ record }) => record),
  ];
};

/**
 * Hands a tally the stored records that its frame may concern, with the fields that figures use.
 * `extraFields` names, by type, the names and lists that this tally also reads.
 */
export const feedFromStore = async ({ store, setup, frame }, tally, extraFields) => {
  const { company, cycle, previousCycleId, endedAt, personIds, territoryIds } = frame;
  const day = { gte: cycle.start, lte: cycle.end };
  const outsiderIds = setup.all('user').flatMap(({ id }) => (personIds.has(id) ? [] : id));

  const find = (type, where, fields) =>
    store.find(type, { companyId: company.id, ...where }, { fields });
  const feed = async (type, where, fields) =>
    tally.take[type] && feedTally(tally, { [type]: await find(type, where, fields) });

  const feedPhysicians = physicians => {
    feedTally(tally, { physician: physicians });
    const physicianId = physicians.map(({ id }) => id);
    const cycleId = [cycle.id, previousCycleId].filter(Boolean);
    return Promise.all([
      feed('marketShareEntry', { physicianId, cycleId }, [
        ...['physicianId', 'cycleId', 'productId', 'ownRx', 'categoryRx'],
      ]),
      outsiderIds.length && feed('visit', { physicianId, day, repId: outsiderIds }, VISIT_FIELDS),
    ]);
  };

  if (tally.take.physician) {
    const fields = [
      ...['id', 'class', 'archived', 'ownerRepId', 'territoryId'],
      ...(endedAt ? ['history', 'createdAt'] : []),
      ...(extraFields.physician ?? []),
    ];
    if (endedAt) await feedPhysicians(await findDeparted(find, frame, fields));
    for (const territoryId of chunk(territoryIds, PEOPLE_PER_BATCH))
      await feedPhysicians(await find('physician', { territoryId }, fields));
  }

  for (const repId of chunk([...personIds], PEOPLE_PER_BATCH)) {
    await Promise.all([
      feed('visit', { repId, day }, [...VISIT_FIELDS, ...(extraFields.visit ?? [])]),
      feed('orderRequest', { repId, day }, [
        ...['id', 'repId', 'day', 'kind', 'status', 'lines', 'customerName'],
      ]),
      feed('target', { repId, cycleId: cycle.id }, [
        ...['repId', 'cycleId', 'productId', 'visitTarget', 'unitTarget'],
      ]),
    ]);
  }
};
