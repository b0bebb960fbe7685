import { useSelected } from '../../hooks';
import { syncStrings, visitStrings } from '../../localization';
import { selectCopiesWorld, selectWorld } from '../../selectors';
import { formatDateTime, joinParts } from '../../utilities';

/** A `title` and `subtitle` that tell the user which of their changes this is. */
export const useChangeLabel = ({ type, recordId, fields, remove, at }, lastKnownName) => {
  const world = useSelected(selectWorld);
  const copies = useSelected(selectCopiesWorld);
  const record = { ...(world.get(type, recordId) ?? copies.get(type, recordId)), ...fields };
  const name =
    record.name ??
    lastKnownName ??
    record.physicianName ??
    record.customerName ??
    record.text ??
    world.get('physician', record.physicianId)?.name;
  const kind = syncStrings.types[type];
  return {
    title: name ?? kind,
    subtitle: joinParts(
      name && kind,
      remove ? syncStrings.deleted : visitStrings.states[record.state],
      formatDateTime(at)
    ),
  };
};
