/** The format of a phone's store. Raise it together with a step in MIGRATIONS. */
export const FORMAT_VERSION = 1;

/** For each later version, a function from the tables before it to the tables after it. */
export const MIGRATIONS = {};
