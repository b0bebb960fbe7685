import { SETUP_TYPES, draftOver } from '@dayround/domain';
import attempt from 'lodash/attempt.js';
import isError from 'lodash/isError.js';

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
    note(reach, type, where);
    return loaded.find(type, where);
  };

  const wasAskedFor = (type, id) => Boolean(shapes.get(`all ${type} id`)?.asked.has(id));

  const world = {
    get: (type, id) => {
      const record = loaded.get(type, id);
      if (!record && id && !wasAskedFor(type, id)) note('all', type, { id });
      return record;
    },
    isKnownAbsent: (type, id) => !loaded.get(type, id) && wasAskedFor(type, id),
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
    let foundCount = 0;
    for (const shape of shapes.values()) foundCount += shape.open.length && (await answer(shape));
    if (foundCount) return settle(read);
    if (isError(outcome)) throw outcome;
    return outcome;
  };

  return { world, settle };
};
