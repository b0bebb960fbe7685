// 25 of the largest records allowed stay under Android's 2 MB limit for a row.
const ITEMS_PER_PAGE = 25;

export const pageKey = (table, number) => `${table}/${number}`;

export const parsePageKey = key => {
  const [table, number] = key.split('/');
  return { key, table, number: Number(number) };
};

/** Deals one table's items onto pages in arrival order, and tracks which pages need writing. */
export const createPages = () => {
  const pageOf = new Map();
  const idsOn = new Map();
  const unsaved = new Set();
  let lastPage = 0;
  let dealt = new Map();

  const place = id => {
    if (idsOn.get(lastPage)?.length >= ITEMS_PER_PAGE) lastPage += 1;
    if (!idsOn.has(lastPage)) idsOn.set(lastPage, []);
    idsOn.get(lastPage).push(id);
    pageOf.set(id, lastPage);
    return lastPage;
  };

  const release = id => {
    const number = pageOf.get(id);
    pageOf.delete(id);
    idsOn.set(
      number,
      idsOn.get(number).filter(other => other !== id)
    );
    unsaved.add(number);
  };

  return {
    /** Takes in a stored page, lowest number first, and returns the table so far. */
    load: (number, items) => {
      lastPage = number;
      idsOn.set(
        number,
        items.map(item => {
          dealt.set(item.id, item);
          pageOf.set(item.id, number);
          return item.id;
        })
      );
      return dealt;
    },

    /** The `[number, items]` of each page on which `table` differs from what was last saved. */
    changedIn: table => {
      if (table !== dealt) {
        // Most items are where they were, which is quicker to see than to look up.
        const inOrder = dealt.values();
        table.forEach((item, id) => {
          if (inOrder.next().value !== item && dealt.get(id) !== item)
            unsaved.add(pageOf.get(id) ?? place(id));
        });
        if (pageOf.size > table.size) dealt.forEach((_, id) => table.has(id) || release(id));
        dealt = table;
      }
      return Array.from(unsaved, number => [number, idsOn.get(number).map(id => table.get(id))]);
    },

    markSaved: () => unsaved.clear(),
  };
};
