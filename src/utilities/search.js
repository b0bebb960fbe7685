import { foldText } from './text';

/**
 * Returns `search(items, query)`: the items whose `textsOf(item)` hold every word of the query,
 * whatever its case, accents or order.
 */
export const createSearch = textsOf => {
  const folded = new WeakMap();
  const textOf = item =>
    folded.get(item) ??
    folded.set(item, textsOf(item).filter(Boolean).map(foldText).join(' ')).get(item);
  return (items, query) => {
    const words = foldText(query).split(' ');
    return words[0]
      ? items.filter(item => words.every(word => textOf(item).includes(word)))
      : items;
  };
};
