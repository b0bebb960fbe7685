/** A row's cells over the defaults. An owner implies a territory, so a row's own placing stands whole. */
export const withDefaults = (cells, defaults) => {
  const { ownerRepId, territoryId, ...unplaced } = defaults;
  return { ...(cells.ownerRepId || cells.territoryId ? unplaced : defaults), ...cells };
};
