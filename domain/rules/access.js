import once from 'lodash/once.js';
import uniq from 'lodash/uniq.js';

import { LIMITS } from '../limits.js';
import { ensure } from '../problems.js';
import { managerIdsOf, teamOf } from './teams.js';

/** A record names one or two audiences, and whoever is in either of them sees it. */
export const AUDIENCE = {
  company: 'company',
  territory: territoryId => `t:${territoryId}`,
  workOf: userId => `w:${userId}`,
  person: userId => `p:${userId}`,
  teamThread: managerId => `g:${managerId}`,
};

const territoriesOf = people => uniq(people.map(person => person.territoryId).filter(Boolean));

/**
 * What one user may see and decide. `world` holds the company's set-up records.
 * `carriedTeamId` is the manager or representative picked by someone who oversees more
 * territories than a phone carries.
 */
export const createViewer = (world, userId, carriedTeamId) => {
  const user = world.get('user', userId);
  const isAdmin = user.role === 'admin';
  const withTeam = head =>
    head.role === 'rep' ? [head] : [head, ...teamOf(world.all('user'), head.id)];
  const people = isAdmin ? world.all('user') : withTeam(user);
  const territoryIds = isAdmin ? world.all('territory').map(({ id }) => id) : territoriesOf(people);
  const teamThreadIds = [
    ...(user.role === 'rep' ? [] : [user.id]),
    ...managerIdsOf(user, id => world.get('user', id)),
  ];
  const audiencesOf = scope =>
    new Set([
      AUDIENCE.company,
      AUDIENCE.person(user.id),
      AUDIENCE.workOf(user.id),
      ...teamThreadIds.map(AUDIENCE.teamThread),
      ...scope.territoryIds.map(AUDIENCE.territory),
      ...scope.people.map(({ id }) => AUDIENCE.workOf(id)),
    ]);

  const pickedScope = () => {
    const head = people.find(({ id }) => id === carriedTeamId);
    const team = head ? withTeam(head) : [];
    const ids = territoriesOf(team).sort().slice(0, LIMITS.carriedTerritories);
    const fits = ({ territoryId }) => !territoryId || ids.includes(territoryId);
    return { territoryIds: ids, people: team.filter(fits) };
  };

  const mustPickTeam = territoryIds.length > LIMITS.carriedTerritories;
  const carried = mustPickTeam ? pickedScope() : { territoryIds, people };
  const carriedAudiences = audiencesOf(carried);
  const audiences = once(() => audiencesOf({ territoryIds, people }));
  const isIn = audience => carriedAudiences.has(audience) || audiences().has(audience);

  return {
    user,
    company: world.get('company', user.companyId),
    isAdmin,
    people,
    territoryIds,
    teamThreadIds,
    mustPickTeam,
    carried,
    carriedAudiences,
    isIn,
    oversees: otherId => otherId !== user.id && isIn(AUDIENCE.workOf(otherId)),
  };
};

/** Refuses unless the viewer may decide on work by `authorId`. */
export const ensureDecider = (viewer, authorId) => {
  ensure(authorId !== viewer.user.id, 'ownWork');
  ensure(viewer.oversees(authorId), 'notAllowed');
};

export const ensureAuthor = (viewer, authorId) => ensure(authorId === viewer.user.id, 'notAllowed');
