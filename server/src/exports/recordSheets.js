import { SPREADSHEET_LIMITS, ensure, scopeOf, wallTimeIn } from '@dayround/domain';
import chunk from 'lodash/chunk.js';
import identity from 'lodash/identity.js';
import sortBy from 'lodash/sortBy.js';

import { sourceFor } from '../figures/read.js';
import { RECORD_SHEETS } from './recordColumns.js';
import { startSheet } from './sheet.js';

const OWNERS_PER_BATCH = 10;

const TOO_MANY = {
  message:
    `That is over ${SPREADSHEET_LIMITS.exportedRecords.toLocaleString('en')} records. ` +
    'Export one team at a time.',
};

// Physicians go by territory. Visits and orders go by author, as the figures do.
const selectionFor = (services, caller, query) => {
  if (query.kind === 'physician') {
    const { territoryIds } = scopeOf(caller.viewer, query.repId);
    return { ownerType: 'territory', ownerField: 'territoryId', ownerIds: territoryIds };
  }
  const { frame } = sourceFor(services, caller, query);
  const { productId } = query;
  const list = query.kind === 'visit' ? 'products' : 'lines';
  return {
    frame,
    ownerType: 'user',
    ownerField: 'repId',
    ownerIds: [...frame.personIds],
    where: {
      day: { gte: frame.cycle.start, lte: frame.cycle.end },
      ...(productId && { [`${list}.productId`]: productId }),
    },
  };
};

/** The sheets that list one `kind` of record, within what the caller sees. */
export const recordSheets = async (services, caller, query) => {
  const { viewer, setup } = caller;
  const { id: companyId, timeZone } = viewer.company;
  const { frame, ownerType, ownerField, ownerIds, where } = selectionFor(services, caller, query);
  const nameOf = id => setup.get(ownerType, id).name;

  const sheets = RECORD_SHEETS[query.kind]({
    setup,
    frame,
    localTime: time => time && wallTimeIn(time, timeZone),
    isWanted: ({ productId }) => productId === (query.productId ?? productId),
  }).map(({ name, columns, rowsOf = identity }) => ({ ...startSheet(name, columns), rowsOf }));

  let count = 0;
  for (const ids of chunk(sortBy(ownerIds, nameOf), OWNERS_PER_BATCH)) {
    const found = await services.store.find(query.kind, { companyId, [ownerField]: ids, ...where });
    count += found.length;
    ensure(count <= SPREADSHEET_LIMITS.exportedRecords, 'tooLarge', TOO_MANY);
    const records = sortBy(found, [
      record => nameOf(record[ownerField]),
      'name',
      'day',
      'checkInAt',
      'createdAt',
    ]);
    sheets.forEach(({ add, rowsOf }) => add(records.flatMap(rowsOf)));
  }
  return sheets.map(({ sheet }) => sheet);
};
