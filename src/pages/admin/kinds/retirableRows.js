import sortBy from 'lodash/sortBy';

import { adminStrings } from '../../../localization';
import { sortByName } from '../../../utilities';

/** Rows by name, with the retired ones tagged and last. */
export const retirableRows = (records, detailOf) =>
  sortBy(sortByName(records), 'retired').map(record => ({
    ...record,
    detail: detailOf(record),
    tag: record.retired && { label: adminStrings.retired, tone: 'neutral' },
  }));
