import { DEFINITIONS } from '@dayround/domain';

import { useSelected } from '../../hooks';
import { importStrings } from '../../localization';
import { selectAll, selectCycles, selectOverseenReps, selectOwnProducts } from '../../selectors';
import { sortByName } from '../../utilities';

const asOption = value => ({ id: String(value), name: importStrings.values[value] ?? value });

/** Returns a function from a field to the defaults that it can take, or to undefined if it is typed. */
export const useDefaultOptions = type => {
  const users = useSelected(selectAll, 'user');
  const territories = useSelected(selectAll, 'territory');
  const reps = useSelected(selectOverseenReps).filter(({ active }) => active);
  const records = {
    ownerRepId: reps,
    repId: reps,
    managerId: sortByName(users.filter(({ role, active }) => role !== 'rep' && active)),
    territoryId: sortByName(territories.filter(({ retired }) => !retired)),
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
