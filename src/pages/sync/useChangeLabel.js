import truncate from 'lodash/truncate';

import { useSelected } from '../../hooks';
import { syncStrings, visitStrings } from '../../localization';
import { selectCopiesWorld, selectWorld } from '../../selectors';
import { formatDateTime, joinParts } from '../../utilities';

// A post or a message goes by its text, which can fill several screens.
const LONGEST_TITLE = 100;

/** A `title` and `subtitle` that tell the user which of their changes this is. */
export const useChangeLabel = ({ type, recordId, fields, remove, isPhoto, at }, lastKnownName) => {
  const world = useSelected(selectWorld);
  const copies = useSelected(selectCopiesWorld);
  const record = { ...(world.get(type, recordId) ?? copies.get(type, recordId)), ...fields };
  const name =
    record.name ??
    lastKnownName ??
    world.get('physician', record.physicianId)?.name ??
    record.physicianName ??
    record.customerName ??
    record.text;
  const kind = syncStrings.types[type];
  return {
    title: truncate(name ?? kind, { length: LONGEST_TITLE, omission: '…' }),
    subtitle: joinParts(
      name && kind,
      remove ? syncStrings.deleted : visitStrings.states[record.state],
      isPhoto && syncStrings.photos,
      formatDateTime(at)
    ),
  };
};
