import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { createPages, pageKey, parsePageKey } from './pages';

const KEYS_PER_CALL = 900;
const VERSION_KEY = 'version';
const CURSOR_KEY = pageKey('cursor', 0);
const WRITTEN_LAST = ['held', 'sent', 'refused', 'outbox', 'cursor'];

/**
 * A redux-persist storage engine for a state of tables, each a Map of items by `id`. A save is one
 * atomic write of the pages that changed, and nothing is written until a load has succeeded.
 *
 * @param storage an AsyncStorage instance
 * @param onSave called after each attempt, with the error if it failed
 */
export const createPagedStorage = (storage, onSave) => {
  const pagesOf = memoize(createPages);
  let loading;
  let queue;
  let latest;
  let savedVersion;

  const load = async () => {
    const state = {};
    const emptied = [];
    const keys = (await storage.getAllKeys()).filter(key => key !== VERSION_KEY);
    for (const pages of chunk(sortBy(keys.map(parsePageKey), 'number'), KEYS_PER_CALL)) {
      const texts = await storage.getMany(pages.map(({ key }) => key));
      pages.forEach(({ key, table, number }) => {
        const items = JSON.parse(texts[key]);
        if (items.length) state[table] = pagesOf(table).load(number, items);
        else emptied.push(key);
      });
    }
    savedVersion = JSON.parse(await storage.getItem(VERSION_KEY));
    // Tidying must not keep anyone from their records, as it would on a full disk.
    if (emptied.length) await storage.removeMany(emptied.slice(0, KEYS_PER_CALL)).catch(() => {});
    return keys.length ? { ...state, _persist: { version: savedVersion } } : undefined;
  };

  const write = async () => {
    const { _persist: persisted, ...tables } = latest;
    const names = sortBy(Object.keys(tables), name => WRITTEN_LAST.indexOf(name));
    const entries = names.flatMap(name =>
      pagesOf(name)
        .changedIn(tables[name])
        .map(([number, items]) => [pageKey(name, number), JSON.stringify(items)])
    );
    if (!entries.length) return;
    if (persisted.version !== savedVersion)
      entries.unshift([VERSION_KEY, String(persisted.version)]);

    // Too many pages for one call: the cursor goes first and returns with the outbox in the last
    // call, so that a phone stopped in between pulls afresh instead of trusting half a save.
    if (entries.length > KEYS_PER_CALL) {
      await storage.setMany({ [CURSOR_KEY]: '[]' });
      entries.push([CURSOR_KEY, JSON.stringify(Array.from(tables.cursor.values()))]);
    }
    for (const call of chunk(entries.reverse(), KEYS_PER_CALL).reverse()) {
      await storage.setMany(Object.fromEntries(call));
    }
    savedVersion = persisted.version;
    names.forEach(name => pagesOf(name).markSaved());
  };

  /** Writes whatever is unsaved, after any write in progress. Never rejects. */
  const save = () => {
    queue = Promise.all([loading, queue])
      .then(() => latest && write())
      .then(() => onSave(null), onSave);
    return queue;
  };

  return {
    getItem: () => {
      loading ??= load();
      return loading;
    },
    setItem: (_, state) => {
      // redux-persist goes on changing the object that it hands over.
      latest = { ...state };
      return save();
    },
    removeItem: () => storage.clear(),
    save,
  };
};
