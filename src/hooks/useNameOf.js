import { useCallback } from 'react';

import { selectTable } from '../selectors';
import { NO_VALUE } from '../utilities';
import { useSelected } from './useSelected';

/** Returns a function from the id of a user, product or other named record to its name. */
export const useNameOf = type => {
  const table = useSelected(selectTable, type);
  return useCallback(id => table.get(id)?.name ?? NO_VALUE, [table]);
};
