import { DEFINITIONS, idForNew } from '@dayround/domain';
import memoize from 'lodash/memoize.js';
import once from 'lodash/once.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';

import { IDENTITIES, areStrangers, likeness } from './identities.js';
import { fold, groupInMap } from './reading/text.js';
import { withDefaults } from './withDefaults.js';

const WEIGHED_PER_DETAIL = 20;

/** Pairs rows with records of the same name, the most alike first. */
const pairNamesakes = (rows, records, claim) => {
  const holdersOf = memoize(() => [], String);
  const sharingWith = ({ details }) =>
    Object.entries(details())
      .filter(([, value]) => value)
      .map(detail => holdersOf(detail));
  records.forEach(record => sharingWith(record).forEach(holders => holders.push(record)));

  // A chain has thousands of namesakes, so only those that share a row's rarest detail are all weighed.
  const candidatesFor = row => {
    const [rarest = [], ...others] = sortBy(sharingWith(row), 'length').filter(
      ({ length }) => length
    );
    return union(rarest, ...[...others, records].map(list => list.slice(0, WEIGHED_PER_DETAIL)));
  };
  rows
    .flatMap(row =>
      candidatesFor(row)
        .map(record => ({ row, record, score: likeness(row.details(), record.details()) }))
        .filter(({ score }) => score >= 0)
    )
    .sort((first, second) => second.score - first.score)
    .forEach(({ row, record }) => claim(row, record));
};

/**
 * Gives each row the `recordId` that it updates or creates, and leaves out those that repeat another.
 * No record is matched twice, and sure matches are made before likely ones.
 */
export const matchRecords = (rows, { type, stored, setup, defaults, ids, notes }) => {
  const { keyOf, keyField, detailsOf, isRenamedInTheField } = IDENTITIES[type];
  const { naturalKey } = DEFINITIONS[type];
  const territoryOf = new Map(setup.user?.map(({ id, territoryId }) => [id, territoryId]));
  const identify = (source, cells, values) => ({
    source,
    key: keyOf(values),
    name: fold(cells.name),
    details: once(() => detailsOf?.(cells, values)),
  });

  const records = stored.map(record => identify(record, record, record));
  const byId = new Map(records.map(record => [record.source.id, record]));
  const byKey = new Map(records.filter(({ key }) => key).map(record => [record.key, record]));

  const matches = new Map();
  const claimants = new Map();
  const claim = (row, record) => {
    if (!record || matches.has(row) || claimants.has(record)) return;
    matches.set(row, record);
    claimants.set(record, row.source.line);
  };

  const firstLines = new Map();
  const distinct = rows.flatMap(source => {
    const { line, cells, id } = source;
    const values = withDefaults(cells, defaults);
    values.territoryId ??= territoryOf.get(values.ownerRepId);
    const row = identify(source, cells, values);
    const signature =
      id || row.key || [row.name || line, ...Object.values(row.details() ?? { line })].join('|');
    const record = byId.get(id) ?? byKey.get(row.key);
    const field = (id && 'id') || (row.key ? keyField : 'name');

    const firstLine = firstLines.get(signature) ?? claimants.get(record);
    if (firstLine) return notes.refuse(line, field, `Repeats line ${firstLine}`);
    if (record && !byId.has(id) && areStrangers(row, record))
      return notes.refuse(line, keyField, `This id already belongs to ${record.source.name}`);
    firstLines.set(signature, line);
    row.firstId = once(() => (naturalKey ? idForNew(type, values) : ids.derive(type, signature)));
    claim(row, record);
    return row;
  });
  const unmatched = () => distinct.filter(row => !matches.has(row));

  // The very row that made a record finds it again, however it was edited since.
  if (isRenamedInTheField)
    unmatched().forEach(row => !row.key && claim(row, byId.get(row.firstId())));

  if (detailsOf) {
    const namesakes = groupInMap(
      records.filter(record => !claimants.has(record)),
      ({ name }) => name
    );
    const named = unmatched().filter(({ name }) => namesakes.has(name));
    groupInMap(named, ({ name }) => name).forEach((group, name) => {
      pairNamesakes(group, namesakes.get(name), claim);
      const other = namesakes.get(name).find(record => !claimants.has(record));
      group
        .filter(row => other && !matches.has(row) && !(row.key && other.key))
        .forEach(({ source }) =>
          notes.warn(
            'namesake',
            source.line,
            'name',
            `Another ${other.source.name} is already listed, with other details`
          )
        );
    });
  }

  return distinct.map(row => ({
    line: row.source.line,
    cells: row.source.cells,
    isNew: !matches.has(row),
    recordId: matches.get(row)?.source.id ?? ids.vacant(row.firstId()),
  }));
};
