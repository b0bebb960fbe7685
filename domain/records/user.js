import omit from 'lodash/omit.js';

import { ensureValid } from '../problems.js';
import { withHistory } from '../rules/history.js';
import { managerIdsOf } from '../rules/teams.js';
import { reassignCustomers, soleRepOf } from './customers.js';
import { defineSetupRecord } from './defineRecord.js';
import { boolean, email, idOf, name, oneOf, optional } from './fields.js';

export const ROLES = ['rep', 'manager', 'admin'];

export const normaliseEmail = address => address.trim().toLowerCase();

const isActiveAdmin = person => person?.role === 'admin' && person.active;

const ensureAnotherAdmin = (world, { id }) =>
  ensureValid(
    world.all('user').some(other => other.id !== id && isActiveAdmin(other)),
    'role',
    'The last admin cannot be removed'
  );

const ensureReportingLine = (world, person) => {
  const above = managerIdsOf(person, id => world.get('user', id));
  ensureValid(!above.includes(person.id), 'managerId', 'Nobody can report to their own team');
  const manager = person.managerId && world.get('user', person.managerId);
  ensureValid(manager?.role !== 'rep', 'managerId', `${manager?.name} is not a manager`);
  const [report] = person.role === 'rep' ? world.find('user', { managerId: person.id }) : [];
  ensureValid(!report, 'role', `${report?.name} still reports to ${person.name}`);
};

const workedTerritoryOf = person => (person?.role === 'rep' ? person.territoryId : null);

export const user = defineSetupRecord({
  fields: {
    name,
    email: { ...email, title: 'E-mail' },
    role: oneOf(ROLES),
    managerId: optional(idOf('user')),
    territoryId: optional(idOf('territory')),
    active: boolean,
  },
  required: ['name', 'email', 'role'],
  initial: { active: true, deactivatedAt: null, invitation: 'pending', history: [] },
  redact: (person, viewer) =>
    viewer.isAdmin || viewer.user.id === person.id
      ? person
      : omit(person, 'email', 'invitation', 'deactivatedAt', 'history'),
  errors: ({ role, territoryId }) => ({
    territoryId: role === 'rep' && !territoryId && 'A representative needs a territory',
  }),

  write: edit => {
    const { world, stored, merged, now } = edit;
    const person = { ...merged, email: normaliseEmail(merged.email) };
    if (person.email !== stored?.email) {
      const isFree = !world.findAnywhere('user', { email: person.email }).length;
      ensureValid(isFree, 'email', 'Another account already uses this e-mail');
      if (person.invitation !== 'accepted') person.invitation = 'pending';
    }
    ensureReportingLine(world, person);
    if (isActiveAdmin(stored) && !isActiveAdmin(person)) ensureAnotherAdmin(world, person);
    if (stored?.active && !person.active) person.deactivatedAt = now;
    return withHistory(person, stored, ['territoryId'], edit);
  },

  // Customers stay with their territory: whoever leaves gives them up, and whoever joins takes
  // those that have nobody.
  afterWrite: (edit, person) => {
    const left = workedTerritoryOf(edit.stored);
    const joined = workedTerritoryOf(person);
    if (left === joined) return;
    if (left) {
      const ownerRepId = soleRepOf(edit.world, left)?.id ?? null;
      reassignCustomers({ ownerRepId: person.id }, { ownerRepId }, edit);
    }
    if (joined)
      reassignCustomers({ territoryId: joined, ownerRepId: null }, { ownerRepId: person.id }, edit);
  },

  remove: ({ world, viewer, stored }) => {
    if (isActiveAdmin(stored)) ensureAnotherAdmin(world, stored);
    ensureValid(stored.id !== viewer.user.id, 'active', 'Ask another admin to remove your account');
  },
  // Someone who has signed in may be named in histories, or hold unsent work.
  isInUse: person => person.invitation === 'accepted',
  retire: { active: false },
});
