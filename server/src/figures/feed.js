import { addDays, feedTally } from '@dayround/domain';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';

// A batch is counted and let go, so a company's visits are never in memory at once.
const IDS_PER_BATCH = 10;
// Each lane takes one database connection, and sync needs the rest.
const LANES = 3;

const FIELDS = {
  physician: ['id', 'class', 'archived', 'ownerRepId', 'territoryId'],
  visit: ['id', 'physicianId', 'repId', 'day', 'state', 'flag', 'flagReview'],
  orderRequest: ['id', 'repId', 'day', 'kind', 'status', 'lines', 'customerName'],
  target: ['repId', 'cycleId', 'productId', 'visitTarget', 'unitTarget'],
  marketShareEntry: ['physicianId', 'cycleId', 'productId', 'ownRx', 'categoryRx'],
  deletedRecord: ['record'],
};

const inBatches = (ids, work) => {
  const batches = chunk(ids, IDS_PER_BATCH);
  return Promise.all(
    times(LANES, async () => {
      while (batches.length) await work(batches.pop());
    })
  );
};

/** The physicians who were the frame's on its last day, and have since been moved or deleted. */
const findDeparted = async (find, { endedAt, personIds, territoryIds }, fields) => {
  const since = { updatedAt: { gt: endedAt } };
  const formerly = { 'history.from': [...personIds, ...territoryIds] };
  const moved = await find('physician', { ...since, ...formerly }, fields);
  const deleted = await find('deletedRecord', { ...since, type: 'physician' });
  return [
    ...moved.filter(({ territoryId }) => !territoryIds.includes(territoryId)),
    ...deleted.map(({ record }) => record),
  ];
};

/**
 * Hands a tally the stored records that its frame may concern, with only the fields that figures
 * use. `extraFields` names, by type, the names and lists that this tally also reads. A `week`,
 * named by its first day, narrows the work that is read.
 */
export const feedFromStore = async ({ store, setup, frame }, tally, extraFields, week) => {
  const { company, cycle, previousCycleId, endedAt, personIds, territoryIds } = frame;
  const day = week ? { gte: week, lt: addDays(week, 7) } : { gte: cycle.start, lte: cycle.end };
  const comparedCycleIds = [cycle.id, previousCycleId].filter(Boolean);
  const outsiderIds = setup.all('user').flatMap(({ id }) => (personIds.has(id) ? [] : id));

  const find = (type, where, extras = []) =>
    store.find(type, { companyId: company.id, ...where }, { fields: [...FIELDS[type], ...extras] });
  const feed = async (type, where, extras) =>
    tally.take[type] && feedTally(tally, { [type]: await find(type, where, extras) });

  const feedPhysicians = async physicians => {
    if (!physicians.length) return;
    feedTally(tally, { physician: physicians });
    const physicianId = physicians.map(({ id }) => id);
    await feed('marketShareEntry', { physicianId, cycleId: comparedCycleIds });
    if (outsiderIds.length) await feed('visit', { physicianId, day, repId: outsiderIds });
  };

  if (tally.take.physician) {
    const extras = [...(endedAt ? ['history', 'createdAt'] : []), ...(extraFields.physician ?? [])];
    if (endedAt) await feedPhysicians(await findDeparted(find, frame, extras));
    await inBatches(territoryIds, async territoryId =>
      feedPhysicians(await find('physician', { territoryId }, extras))
    );
  }

  await inBatches([...personIds], async repId => {
    await feed('visit', { repId, day }, extraFields.visit);
    await feed('orderRequest', { repId, day });
    await feed('target', { repId, cycleId: cycle.id });
  });
};
