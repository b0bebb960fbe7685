import { haversineM, pinOf } from '@dayround/domain';
import sum from 'lodash/sum.js';

import { fold, groupInMap } from './reading/text.js';

const MANY_CLINICS = 4;
// About 55 km. A pin with few others in its square and the eight around it stands alone.
const SQUARE_DEGREES = 0.5;
const AROUND = [-1001, -1000, -999, -1, 0, 1, 999, 1000, 1001];
const FEW_PINS = 5;
const FAR_ALONE_M = 50000;
const FAR_TOGETHER_M = 1000000;

const squareOf = ({ lat, lng }) =>
  Math.floor(lat / SQUARE_DEGREES) * 1000 + Math.floor(lng / SQUARE_DEGREES);

// To about a metre.
const spotOf = ({ lat, lng }) => Math.round(lat * 1e5) * 1e8 + Math.round(lng * 1e5);

const quantile = (values, share) =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) * share)];

/** Returns a function that gives a stray pin's metres from the middle of `pins`, and 0 for any other. */
const createStrayTest = pins => {
  const middleOf = axis =>
    quantile(
      pins.map(pin => pin[axis]),
      0.5
    );
  const middle = { lat: middleOf('lat'), lng: middleOf('lng') };
  const distances = pins.map(pin => haversineM(middle, pin));
  const aloneM = Math.max(FAR_ALONE_M, 3 * quantile(distances, 0.5));
  // The same slip in many rows, such as a lost minus sign, puts them all in one wrong place.
  const togetherM = Math.max(FAR_TOGETHER_M, 6 * quantile(distances, 0.8));
  const squares = groupInMap(pins, squareOf);
  const isAlone = pin =>
    sum(AROUND.map(step => squares.get(squareOf(pin) + step)?.length)) <= FEW_PINS;

  return pin => {
    const metres = haversineM(middle, pin);
    return metres > togetherM || (metres > aloneM && isAlone(pin)) ? metres : 0;
  };
};

/** Points out the pins by which honest visits would be flagged as far. */
export const warnOfPins = (rows, { stored, columns, notes }) => {
  const field = columns.location && !columns.lat ? 'location' : 'lat';
  const warn = (kind, { line }, message) => notes.warn(kind, line, field, message);
  const storedPins = new Map(stored.filter(pinOf).map(record => [record.id, record]));

  const pinned = rows.filter(({ cells }) => pinOf(cells));
  rows
    .filter(({ cells, recordId }) => !pinOf(cells) && !storedPins.has(recordId))
    .forEach(row => warn('noPin', row, `${row.cells.name ?? 'This physician'} has no pin`));
  pinned.forEach(({ recordId }) => storedPins.delete(recordId));

  const spots = [...groupInMap(pinned, ({ cells }) => spotOf(cells)).values()];
  const strayMetres = createStrayTest(
    [...spots.map(([{ cells }]) => cells), ...storedPins.values()].map(pinOf)
  );
  spots.forEach(here => {
    const pin = pinOf(here[0].cells);
    const warnAll = (kind, fault) =>
      here.forEach(row => warn(kind, row, `The pin ${pin.lat}, ${pin.lng} is ${fault}`));
    const km = Math.round(strayMetres(pin) / 1000);
    if (km) warnAll('farPin', `far from all the others (${km.toLocaleString('en')} km)`);
    if (here.length < MANY_CLINICS) return;
    const clinics = new Set(
      here.map(({ cells }) => fold(columns.clinic ? cells.clinic : cells.name))
    );
    if (clinics.size >= MANY_CLINICS)
      warnAll('sharedPin', `shared by ${clinics.size} different clinics`);
  });
};
