// A world is how the rules read records, on the phone and on the server alike:
//   get(type, id), all(setUpType), find(type, where), findAnywhere(type, where) across companies,
//   and some(type, where), which may stop at the first match.
// `where` holds values to equal. A key such as 'lines.productId' looks inside a list.

const NO_RECORDS = new Map();

const valuesAt = (record, path) => {
  if (!path.includes('.')) return [record[path]];
  const [list, field] = path.split('.');
  return record[list].map(item => item[field]);
};

const matches = (record, where, paths) =>
  paths.every(path => record[path] === where[path] || valuesAt(record, path).includes(where[path]));

const ensured = (map, key, create) => map.get(key) ?? map.set(key, create()).get(key);

const addToIndex = (index, path, record) =>
  valuesAt(record, path).forEach(value => ensured(index, value, () => new Set()).add(record.id));

const indexesOfTable = new WeakMap();

/** Searches a Map of records through an index on the first key of `where`, built on first use. */
const findIn = (table, where) => {
  const paths = Object.keys(where);
  const [path] = paths;
  const index = ensured(
    ensured(indexesOfTable, table, () => new Map()),
    path,
    () => {
      const built = new Map();
      table.forEach(record => record && addToIndex(built, path, record));
      return built;
    }
  );
  const found = [];
  index.get(where[path])?.forEach(id => {
    const record = table.get(id);
    if (record && matches(record, where, paths)) found.push(record);
  });
  return found;
};

/** A world over `{ [type]: Map(id → record) }`. The Maps must not change afterwards. */
export const worldOf = tables => {
  const find = (type, where) => findIn(tables[type] ?? NO_RECORDS, where);
  return {
    get: (type, id) => tables[type]?.get(id),
    all: type => Array.from(tables[type]?.values() ?? []),
    find,
    findAnywhere: find,
    some: find,
  };
};

/** A world that takes `put` and `remove` and keeps them in `written`, leaving `base` untouched. */
export const draftOver = base => {
  const written = {};

  const write = (type, id, record) => {
    written[type] ??= new Map();
    written[type].set(id, record);
    if (record)
      indexesOfTable.get(written[type])?.forEach((index, path) => addToIndex(index, path, record));
  };

  const search = method => (type, where) => {
    const found = base[method](type, where);
    const own = written[type];
    if (!own) return found;
    const added = where ? findIn(own, where) : Array.from(own.values()).filter(Boolean);
    return [...found.filter(({ id }) => !own.has(id)), ...added];
  };

  return {
    written,
    get: (type, id) => {
      const own = written[type]?.get(id);
      return own === undefined ? base.get(type, id) : (own ?? undefined);
    },
    all: search('all'),
    find: search('find'),
    findAnywhere: search('findAnywhere'),
    some: search('some'),
    put: (type, record) => write(type, record.id, record),
    remove: (type, id) => write(type, id, null),
    /** Takes over `[{ type, id, record }]`, where a null record is a removal. */
    apply: writes => writes.forEach(({ type, id, record }) => write(type, id, record)),
    writes: () => {
      const writes = [];
      Object.keys(written).forEach(type =>
        written[type].forEach((record, id) => writes.push({ type, id, record }))
      );
      return writes;
    },
  };
};
