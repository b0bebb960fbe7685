import groupBy from 'lodash/groupBy.js';

/** Everyone below a manager, at any depth, deactivated people included. */
export const teamOf = (users, managerId) => {
  const reportsOf = groupBy(users, 'managerId');
  const below = id => (reportsOf[id] ?? []).flatMap(user => [user, ...below(user.id)]);
  // Dropping the manager's own link means that even a loop in half-synced data ends.
  const ownManagerId = users.find(({ id }) => id === managerId)?.managerId;
  reportsOf[ownManagerId] = reportsOf[ownManagerId]?.filter(({ id }) => id !== managerId);
  return below(managerId);
};

/** The ids of everyone above a user, nearest first. */
export const managerIdsOf = (user, userById) => {
  const ids = [];
  for (let id = user.managerId; id && !ids.includes(id); id = userById(id)?.managerId) ids.push(id);
  return ids;
};
