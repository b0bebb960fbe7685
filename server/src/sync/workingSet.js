import { SETUP_TYPES, draftOver } from '@dayround/domain';
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';
import memoize from 'lodash/memoize.js';

/**
 * Lets the rules, which are synchronous, read a database. They run against what is loaded while
 * the questions that could not be answered are noted. Those of one shape are then asked in a single
 * statement, and if anything turns up the rules run again. So a batch costs the same statements
 * whatever its length.
 */
export const createWorkingSet = (store, companyId, setup) => {
  const loaded = draftOver(setup);
  const elsewhere = draftOver({ find: () => [] });
  const shapes = new Map();

  const shapeOf = (reach, type, fields) => {
    const key = `${reach} ${type} ${fields}`;
    if (!shapes.has(key)) shapes.set(key, { reach, type, asked: new Set(), open: [] });
    return shapes.get(key);
  };
  const byIdOf = memoize(type => shapeOf('all', type, ['id']));

  const note = ({ asked, open }, question, where) => {
    if (!asked.has(question)) open.push(where);
    asked.add(question);
  };

  const answer = async ({ reach, type, open }) => {
    if (!open.length) return 0;
    const isAnywhere = reach === 'anywhere';
    const found = await store.find(type, isAnywhere ? {} : { companyId }, {
      eachOf: open.splice(0),
      limit: reach === 'first' && 1,
    });
    found.forEach(record => {
      if (record.companyId !== companyId) elsewhere.put(type, record);
      else if (!isAnywhere) loaded.put(type, record);
    });
    return found.length;
  };

  const search = reach => (type, where) => {
    if (reach === 'anywhere' || !SETUP_TYPES.includes(type)) {
      const fields = Object.keys(where).map(field => (where[field] === null ? `!${field}` : field));
      note(shapeOf(reach, type, fields), String(Object.values(where)), where);
    }
    return loaded.find(type, where);
  };

  const world = {
    get: (type, id) => {
      const record = loaded.get(type, id);
      if (!record && id && !SETUP_TYPES.includes(type)) note(byIdOf(type), id, { id });
      return record;
    },
    isKnownAbsent: (type, id) => !loaded.get(type, id) && byIdOf(type).asked.has(id),
    all: loaded.all,
    find: search('all'),
    some: search('first'),
    findAnywhere: (type, where) => [
      ...search('anywhere')(type, where),
      ...elsewhere.find(type, where),
    ],
  };

  /** Resolves to `read(world)` from a run in which everything it asked for was loaded. */
  const settle = async read => {
    const outcome = attempt(read, world);
    const foundCounts = await Promise.all(Array.from(shapes.values(), answer));
    if (foundCounts.some(Boolean)) return settle(read);
    if (isError(outcome)) throw outcome;
    return outcome;
  };

  return { world, settle };
};
