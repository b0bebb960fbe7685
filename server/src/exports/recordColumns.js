import { feedbackOn, visitOutcome } from '@dayround/domain';
import lowerCase from 'lodash/lowerCase.js';
import memoize from 'lodash/memoize.js';
import upperFirst from 'lodash/upperFirst.js';

import { groupInMap, personKey } from '../imports/reading/text.js';
import { column, field } from './sheet.js';

const inWords = memoize(value => upperFirst(lowerCase(value)));

const worded = (title, name) => column(title, item => inWords(item[name]), 'word');

const namerIn = setup => (title, type, name) =>
  column(title, item => setup.get(type, item[name])?.name);

/** Like `namerIn`, but adds the id to namesakes, so that an import can tell them apart. */
const uniqueNamerIn = setup => (title, type, name) => {
  const labels = new Map(
    [...groupInMap(setup.all(type), record => personKey(record.name)).values()].flatMap(namesakes =>
      namesakes.map(record => [
        record.id,
        namesakes.length > 1 ? `${record.name} <${record.id}>` : record.name,
      ])
    )
  );
  return column(title, item => labels.get(item[name]));
};

// The headings are those that an import looks for.
const physician = ({ setup }) => {
  const named = uniqueNamerIn(setup);
  const columns = [
    field('Name', 'name'),
    field('Specialty', 'specialty'),
    field('Class', 'class', 'word'),
    field('Clinic', 'clinic'),
    field('Area', 'area'),
    field('Phone', 'phone'),
    field('Latitude', 'lat', 'number'),
    field('Longitude', 'lng', 'number'),
    named('Representative', 'user', 'ownerRepId'),
    named('Territory', 'territory', 'territoryId'),
    column('Archived', ({ archived }) => (archived ? 'Yes' : 'No'), 'word'),
    field('External id', 'externalId'),
    field('Dayround id', 'id'),
  ];
  return [{ name: 'Physicians', columns }];
};

const visit = ({ setup, frame, localTime, isWanted }) => {
  const named = namerIn(setup);
  const leading = [
    field('Day', 'day', 'day'),
    named('Representative', 'user', 'repId'),
    field('Physician', 'physicianName'),
    column('Outcome', item => inWords(visitOutcome(item, frame))),
  ];
  const visits = [
    ...leading,
    named('Territory', 'territory', 'territoryId'),
    worded('State', 'state'),
    column('Planned for', ({ planId, plannedDate }) => planId && plannedDate, 'day'),
    column('Checked in', ({ checkInAt }) => localTime(checkInAt), 'time'),
    field('Minutes', 'durationMin', 'number'),
    field('Metres from the pin', 'distanceM', 'decimal'),
    column('Flags', ({ flagReasons }) => flagReasons.map(inWords).join(', ')),
    worded('Review', 'flagReview'),
    column('Products', ({ products }) =>
      products.map(({ productId }) => setup.get('product', productId).name).join(', ')
    ),
    field('Next steps', 'nextSteps'),
    field('Physician id', 'physicianId'),
    field('Visit id', 'id'),
  ];
  const products = [
    ...leading,
    named('Product', 'product', 'productId'),
    field('Minutes', 'minutes', 'number'),
    field('Samples', 'samples', 'number'),
    field('Rating', 'rating', 'number'),
    field('Comment', 'comment'),
    field('Visit id', 'id'),
  ];
  const detailsOf = item =>
    item.products
      .filter(isWanted)
      .map(line => ({ ...item, ...line, ...feedbackOn(item, line.productId) }));
  return [
    { name: 'Visits', columns: visits },
    { name: 'Products detailed', columns: products, rowsOf: detailsOf },
  ];
};

const orderRequest = ({ setup, localTime, isWanted }) => {
  const named = namerIn(setup);
  const lastMove = ({ history }) => (history.length > 1 ? history.at(-1) : {});
  const columns = [
    column('Created', ({ createdAt }) => localTime(createdAt), 'time'),
    named('Representative', 'user', 'repId'),
    named('Territory', 'territory', 'territoryId'),
    column('Physician', ({ physicianId, customerName }) => physicianId && customerName),
    column('Pharmacy', ({ pharmacyId, customerName }) => pharmacyId && customerName),
    worded('Kind', 'kind'),
    field('Type', 'type', 'word'),
    named('Product', 'product', 'productId'),
    field('Quantity', 'qty', 'number'),
    field('Note', 'note'),
    worded('Status', 'status'),
    column('Status set', item => localTime(lastMove(item).at), 'time'),
    column('Status set by', item => setup.get('user', lastMove(item).by)?.name),
    column('Status note', item => lastMove(item).note),
    field('Order id', 'id'),
  ];
  const linesOf = item =>
    item.lines.length ? item.lines.filter(isWanted).map(line => ({ ...item, ...line })) : item;
  return [{ name: 'Orders and requests', columns, rowsOf: linesOf }];
};

/** For each type, a function that gives its sheets as `{ name, columns, rowsOf(record)? }`. */
export const RECORD_SHEETS = { physician, visit, orderRequest };
