import uniq from 'lodash/uniq.js';

import { endOfDay } from '../dates.js';
import { ensure } from '../problems.js';
import { AUDIENCE } from '../rules/access.js';
import { cycleBefore, isInCycle } from '../rules/cycles.js';
import { teamOf } from '../rules/teams.js';

/** The `people` and `territoryIds` under a `head`: the person that `repId` names, or the viewer. */
export const scopeOf = (viewer, repId) => {
  if (!repId) return { ...viewer, head: viewer.user };
  const head = viewer.people.find(({ id }) => id === repId);
  ensure(head, 'notYours', { field: 'repId', message: 'This person is not in your team.' });
  const people = [head, ...teamOf(viewer.people, repId)];
  return { head, people, territoryIds: uniq(people.flatMap(person => person.territoryId ?? [])) };
};

/**
 * Which cycle and whose work a set of figures is about. `repId` names a representative, or a
 * manager with their team; without it they are about everyone whom the viewer oversees.
 * `isCarried` says that the viewer's phone holds every record that they rest on.
 */
export const frameFigures = ({ viewer, cycles, products, today, cycleId, repId }) => {
  const cycle = cycles.find(({ id }) => id === cycleId);
  ensure(cycle, 'notFound', { field: 'cycleId', message: 'There is no such cycle.' });
  const { head, people, territoryIds } = scopeOf(viewer, repId);
  const personIds = new Set(people.map(({ id }) => id));
  const endedAt = cycle.end < today ? endOfDay(cycle.end, viewer.company.timeZone) : null;
  const audiences = [
    ...people.map(({ id }) => AUDIENCE.workOf(id)),
    ...territoryIds.map(AUDIENCE.territory),
  ];

  return {
    company: viewer.company,
    products,
    today,
    cycle,
    previousCycleId: cycleBefore(cycles, cycle.start)?.id ?? null,
    endedAt,
    personIds,
    territoryIds,
    isTeam: head.role !== 'rep',
    isCarried: !endedAt && audiences.every(audience => viewer.carriedAudiences.has(audience)),
    /** Whether a visit or order was made in the cycle by one of these people. */
    holdsWork: work => isInCycle(cycle, work.day) && personIds.has(work.repId),
    holdsTarget: target => target.cycleId === cycleId && personIds.has(target.repId),
  };
};
