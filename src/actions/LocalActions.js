import { createAction } from '@reduxjs/toolkit';

export const LocalActions = {
  /** Keeps a small value, such as a draft, on this phone for this user. `null` forgets it. */
  keep: createAction('local/keep', (id, value) => ({ payload: { id, value } })),
};
