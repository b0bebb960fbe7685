const LARGEST_ROW_BYTES = 2 * 1024 * 1024;
const MOST_KEYS_PER_CALL = 999;

/** An AsyncStorage in memory, with the limits of the one on Android. */
export const createMemoryStorage = (rows = new Map()) => {
  const limited = keys => {
    if (keys.length > MOST_KEYS_PER_CALL) throw new Error('too many SQL variables');
    return keys;
  };
  const read = key => {
    if (Buffer.byteLength(rows.get(key) ?? '') > LARGEST_ROW_BYTES)
      throw new Error('Row too big to fit into CursorWindow');
    return rows.get(key) ?? null;
  };
  return {
    rows,
    getItem: async key => read(key),
    setItem: async (key, value) => {
      rows.set(key, value);
    },
    removeItem: async key => {
      rows.delete(key);
    },
    getMany: async keys => Object.fromEntries(limited(keys).map(key => [key, read(key)])),
    setMany: async entries =>
      limited(Object.keys(entries)).forEach(key => rows.set(key, entries[key])),
    removeMany: async keys => limited(keys).forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
    clear: async () => rows.clear(),
  };
};
