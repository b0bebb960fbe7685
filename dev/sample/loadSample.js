import {
  MINUTE_MS,
  addDays,
  createRandom,
  dayIn,
  derivedId,
  eachDay,
  toIso,
} from '@dayround/domain';
import sortBy from 'lodash/sortBy.js';

import { COMPANY, PEOPLE, TERRITORIES, cyclesAround, sampleId } from './company.js';
import { addConversation } from './conversation.js';
import { inventPharmacies, inventPhysicians } from './customers.js';
import { actAs, foundSampleCompany } from './foundCompany.js';
import { inventMarketShare, inventOrders, inventTargets } from './trade.js';
import { isWorkday, planVisits, reportVisit, timeOn } from './visits.js';

const PHYSICIAN_COUNTS = { rep: 72, rep2: 60, otherrep: 40 };

// One physician of rep2 has moved, so every check-in is at one spot away from the pin. It is the
// latest to be visited, which puts the offer to move the pin at the head of the manager's queue.
const findMovedId = (physicians, cycle, today) =>
  sortBy(planVisits({ physicians, cycle, today }), 'day').findLast(
    ({ day, physician }) => day < today && physician.class === 'A'
  ).physician.id;

const oddityOf = ({ physician, day }, index, { movedId, lastWorkday }) => {
  if (physician.id === movedId)
    return { metresOff: 505 + (index % 20), flagNote: 'The clinic has moved up the road.' };
  if (day >= lastWorkday) return {};
  if (index % 41 === 17) return { minutes: 2, flagNote: 'Called to the ward after two minutes.' };
  return index % 53 === 29 ? { metresOff: 1400 } : {};
};

const sendPlan = async (
  services,
  { account, physicians, timeZone, today },
  cycleId,
  cycle,
  decision
) => {
  const at = timeOn(addDays(cycle.start < today ? cycle.start : today, -2), 16, timeZone);
  const plan = { type: 'cyclePlan', id: derivedId('cyclePlan', sampleId(account), cycleId), at };
  const visits = sortBy(planVisits({ physicians, cycle, planId: plan.id, today }), 'day');
  await actAs(services, account, [
    { ...plan, fields: { cycleId } },
    ...visits.map(({ id, fields }) => ({ type: 'visit', id, fields, at })),
    { ...plan, fields: { status: 'submitted' } },
  ]);
  if (decision)
    await actAs(services, PEOPLE[account].manager, [{ ...plan, fields: { status: decision } }]);
  return visits;
};

const workCycle = async (services, rep, cycleId, cycle) => {
  const { account, physicians, pharmacies, timeZone, today, random } = rep;
  const planned = await sendPlan(services, rep, cycleId, cycle, 'approved');
  await actAs(services, 'admin', inventTargets(sampleId(account), cycleId, planned.length));

  // The sample sign-in's own day is left for whoever tries the app.
  const until = account === 'rep' ? timeOn(today, 0, timeZone) : toIso(services.clock.now());
  const reports = planned
    .filter(({ physician }, index) => physician.id === rep.movedId || index % 31 !== 20)
    .map((visit, index) => reportVisit(visit, { timeZone, random, ...oddityOf(visit, index, rep) }))
    .filter(({ at }) => at < until);
  const visits = await actAs(services, account, reports);
  const orders = await actAs(services, account, inventOrders(visits, pharmacies, random));
  await actAs(
    services,
    account,
    inventMarketShare(physicians, cycleId, visits[0].submittedAt, random)
  );

  const decide = (type, { id, day }, fields) => ({
    type,
    id,
    fields,
    at: timeOn(day, 19, timeZone),
  });
  const olderThan =
    days =>
    ({ day }) =>
      day < addDays(today, -days);
  await actAs(services, PEOPLE[account].manager, [
    ...visits
      .filter(({ flagReview }) => flagReview)
      .filter(olderThan(10))
      .map(visit =>
        decide(
          'visit',
          visit,
          visit.flagNote
            ? { flagReview: 'accepted' }
            : { flagReview: 'rejected', reviewNote: 'Please check in at the clinic.' }
        )
      ),
    ...orders
      .filter(olderThan(4))
      .map(order => decide('orderRequest', order, { status: 'approved' })),
    ...orders
      .filter(olderThan(10))
      .map(order => decide('orderRequest', order, { status: 'delivered' })),
  ]);
};

/** The whole sample company, dated around today: one cycle finished and the next half done. */
export const loadSample = async (
  services,
  timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone
) => {
  await foundSampleCompany(services, timeZone);
  const today = dayIn(services.clock.now(), timeZone);
  const lastWorkday = eachDay(addDays(today, -3), addDays(today, -1)).findLast(isWorkday);
  const cycles = cyclesAround(today);
  const at = timeOn(addDays(cycles.lastCycle.start, -7), 10, timeZone);

  for (const [index, [account, count]] of Object.entries(PHYSICIAN_COUNTS).entries()) {
    const random = createRandom(index + 1);
    const physicians = inventPhysicians({
      centre: TERRITORIES[PEOPLE[account].territory],
      count,
      firstNumber: index * 100,
      random,
    });
    const pharmacies = inventPharmacies(account);
    const creations = (type, records) =>
      records.map(({ id, ...fields }) => ({ type, id, fields, at }));
    await actAs(services, account, [
      ...creations('physician', physicians),
      ...creations('pharmacy', pharmacies),
    ]);

    const movedId = account === 'rep2' && findMovedId(physicians, cycles.thisCycle, today);
    const rep = { account, physicians, pharmacies, movedId, timeZone, today, lastWorkday, random };
    await workCycle(services, rep, sampleId('lastCycle'), cycles.lastCycle);
    await workCycle(services, rep, sampleId('thisCycle'), cycles.thisCycle);
    if (account === 'rep2') await sendPlan(services, rep, sampleId('nextCycle'), cycles.nextCycle);
    await services.store.update(
      'account',
      { companyId: COMPANY.id, id: sampleId(account) },
      { lastSyncAt: toIso(services.clock.now() - (4 + 13 * index) * MINUTE_MS) }
    );
  }
  await addConversation(services, { today, timeZone });
};
