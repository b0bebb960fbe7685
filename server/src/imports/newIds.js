import { hash } from 'node:crypto';

// A version 8 UUID, which Node makes several times faster than `derivedId` makes its own.
const uuidOf = text =>
  hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5');

const steppingPast = records => {
  const taken = new Set(records.map(({ id }) => id));
  const step = id => (taken.has(id) ? step(uuidOf(id)) : id);
  return step;
};

/**
 * New ids follow from the row, so that even two imports of one file at once create it once.
 * `vacant(id)` steps past any that a stored record has. A `deleted` physician's id is never used
 * again, since ended cycles still count them.
 */
export const createIds = ({ companyId, stored, setup, deleted }) => {
  const pastDeleted = steppingPast(deleted);
  return {
    derive: (type, key) => pastDeleted(uuidOf(`${companyId} ${type} ${key}`)),
    vacant: steppingPast([stored, deleted, ...Object.values(setup)].flat()),
  };
};
