import { SETUP_TYPES, draftOver } from '@dayround/domain';
import mapValues from 'lodash/mapValues.js';
import uniq from 'lodash/uniq.js';

const anyOf = wheres =>
  mapValues(wheres[0], (value, field) =>
    value === null ? null : uniq(wheres.map(where => where[field]))
  );

/**
 * Lets the rules, which are synchronous, read a database. They run against what is loaded while
 * the questions that could not be answered are noted. Those of one shape are then asked in a single
 * statement, and the rules run again. So a batch costs the same statements whatever its length.
 */
export const createWorkingSet = (store, companyId, setup) => {
  const loaded = draftOver(setup);
  const elsewhere = draftOver({ find: () => [] });
  const shapes = new Map();

  const note = (reach, type, where) => {
    if (reach !== 'anywhere' && SETUP_TYPES.includes(type)) return;
    const fields = Object.keys(where).map(field => (where[field] === null ? `!${field}` : field));
    const key = `${reach} ${type} ${fields}`;
    if (!shapes.has(key)) shapes.set(key, { reach, type, asked: new Set(), open: [] });
    const { asked, open } = shapes.get(key);
    const question = String(Object.values(where));
    if (!asked.has(question)) open.push(where);
    asked.add(question);
  };

  const answer = async ({ reach, type, open }) => {
    const wheres = open.splice(0);
    if (reach === 'anywhere') {
      const found = await store.find(type, anyOf(wheres));
      found
        .filter(record => record.companyId !== companyId)
        .forEach(record => elsewhere.put(type, record));
      return;
    }
    for (const where of reach === 'first' ? wheres : [anyOf(wheres)]) {
      const found = await store.find(
        type,
        { ...where, companyId },
        { limit: reach === 'first' && 1 }
      );
      found.forEach(record => loaded.put(type, record));
    }
  };

  const search = reach => (type, where) => {
    note(reach, type, where);
    return loaded.find(type, where);
  };

  const world = {
    get: (type, id) => {
      const record = loaded.get(type, id);
      if (!record && id) note('all', type, { id });
      return record;
    },
    all: loaded.all,
    find: search('all'),
    some: search('first'),
    findAnywhere: (type, where) => [
      ...search('anywhere')(type, where),
      ...elsewhere.find(type, where),
    ],
  };

  const openShapes = () => [...shapes.values()].filter(({ open }) => open.length);

  /** Resolves to `read(world)` from a run in which everything it asked for was loaded. */
  const settle = async read => {
    try {
      const result = read(world);
      if (!openShapes().length) return result;
    } catch (error) {
      if (!openShapes().length) throw error;
    }
    for (const shape of openShapes()) await answer(shape);
    return settle(read);
  };

  return { world, settle };
};
