import { hash } from 'node:crypto';

// A version 8 UUID, which Node makes several times faster than `derivedId` makes its own.
const uuidOf = text =>
  hash('sha256', text).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-a$4-$5');

/**
 * New ids follow from the row, so that even two imports of one file at once create it once.
 * `vacant(id)` steps past any that a stored record has.
 */
export const createIds = ({ companyId, stored, setup }) => {
  const taken = new Set([stored, ...Object.values(setup)].flat().map(({ id }) => id));
  const vacant = id => (taken.has(id) ? vacant(uuidOf(id)) : id);
  return { derive: (type, key) => uuidOf(`${companyId} ${type} ${key}`), vacant };
};
