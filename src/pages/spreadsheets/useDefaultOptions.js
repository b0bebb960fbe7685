import { DEFINITIONS } from '@dayround/domain';

import { useSelected } from '../../hooks';
import { authStrings, importStrings } from '../../localization';
import {
  selectCycles,
  selectManagerOptions,
  selectOwnProducts,
  selectRepOptions,
  selectTerritoryOptions,
} from '../../selectors';

const VALUE_NAMES = { ...importStrings.answers, ...authStrings.roles };

const asOption = value => ({ id: String(value), name: VALUE_NAMES[value] ?? value });

/** Returns a function from a field to the defaults that it can take, or to undefined if it is typed. */
export const useDefaultOptions = type => {
  const reps = useSelected(selectRepOptions);
  const records = {
    ownerRepId: reps,
    repId: reps,
    managerId: useSelected(selectManagerOptions),
    territoryId: useSelected(selectTerritoryOptions),
    productId: useSelected(selectOwnProducts),
    cycleId: useSelected(selectCycles),
  };
  return field => {
    const schema = DEFINITIONS[type].fields[field];
    return (
      records[field] ?? (schema?.type === 'boolean' ? [true, false] : schema?.enum)?.map(asOption)
    );
  };
};
