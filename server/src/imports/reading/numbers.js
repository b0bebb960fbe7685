import { placeOfAxis } from './columns.js';
import { ensureCell } from './text.js';

const NO_NUMBER = /^(na|nan|none|nil|unknown)$/i;
const EASTERN_DIGIT = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

const inAscii = text =>
  text
    .replace(EASTERN_DIGIT, digit => digit.charCodeAt(0) % 16)
    .replace(/[−–－]/g, '-')
    .replace(/[\u066b．]/g, '.');

export const WITH_EXPONENT = /^\d([.,]\d+)?e\+\d\d?$/i;
const WHOLE = /^([-+]?\d+)(?:[.,]0+)?$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'’])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,]0+)?$/;

/** A whole number, with any thousands separator. */
export const readCount = (text, warn) => {
  if (NO_NUMBER.test(text)) return undefined;
  if (WITH_EXPONENT.test(text)) return Number(text.replace(',', '.'));
  const [, digits] = inAscii(text).match(GROUPED) ?? inAscii(text).match(WHOLE) ?? [];
  ensureCell(digits, text, 'is not a whole number');
  const count = Number(digits.replace(/[^-\d]/g, ''));
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) warn('thousands', `“${text}” is read as ${count}`);
  return count;
};

const DECIMAL = /^[-+]?(\d+[.,]?\d*|[.,]\d+)(e[-+]?\d+)?$/i;
const PART = '(\\d+(?:\\.\\d+)?)';
const DEGREES = new RegExp(
  `^([-+NSEW]?) ?${PART} ?(?:[°º] ?(?:${PART} ?['′’] ?(?:${PART} ?(?:["″”]|'')?)?)?)? ?([NSEW]?)$`
);
const LONGEST_ANGLE = 40;

const AXES = {
  lat: { limit: 90, sides: /^[-+NS]?$/, fault: 'is not a latitude from -90 to 90' },
  lng: {
    limit: 180,
    sides: /^[-+EW]?$/,
    fault: 'is not a longitude from -180 to 180',
  },
};

const angleOf = (text, axis) => {
  if (text.length > LONGEST_ANGLE) return NaN;
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  const [, before, degrees, minutes = 0, seconds = 0, after] =
    inAscii(text).replaceAll(',', '.').toUpperCase().match(DEGREES) ?? [];
  const side = `${before}${after}`;
  if (!AXES[axis].sides.test(side) || minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/.test(side) ? -1 : 1) * (Number(degrees) + minutes / 60 + seconds / 3600);
};

/** A 'lat' or 'lng', in decimal degrees or in degrees, minutes and seconds. */
export const readAngle = (text, axis) => {
  if (NO_NUMBER.test(text)) return undefined;
  const angle = angleOf(text, axis);
  ensureCell(Math.abs(angle) <= AXES[axis].limit, text, AXES[axis].fault);
  return angle;
};

// Tried in turn, since a comma may be either the separator or the decimal mark.
const SEPARATORS = [
  / ?[;/|] ?/,
  / ?, /,
  /(?<=[NSEW]) (?=\d)/i,
  / /,
  /(?<=\..*),|,(?=.*\.)/,
  /(?<=^[^,]*,[^,]*),/,
];
const LONGEST_PAIR = 500;

const halvesOf = text => {
  const pair = text
    .slice(0, LONGEST_PAIR)
    .replace(/^http.*?[@=](-?[\d.]+,-?[\d.]+).*/, '$1')
    .replace(/^point|[()[\]]/gi, '')
    .trim();
  return SEPARATORS.map(separator => pair.split(separator)).find(({ length }) => length === 2);
};

/** Returns a reader of both coordinates in one cell. Latitude is first unless the column shows otherwise. */
export const createLocationReader = ({ header, sample }) => {
  const [latPlace, lngPlace] = ['lat', 'lng'].map(axis => placeOfAxis(header, axis));
  const beyondPoles = sample.filter(
    text => Math.abs(angleOf(halvesOf(text)?.[0] ?? '', 'lng')) > 90
  );
  const isLngFirst =
    (lngPlace >= 0 && lngPlace < latPlace) ||
    /^(lng|lon)lat/i.test(header) ||
    beyondPoles.length > sample.length / 4;

  return text => {
    if (NO_NUMBER.test(text) || /^[ ,;]+$/.test(text)) return undefined;
    const halves = halvesOf(text);
    ensureCell(halves, text, 'is not a latitude and a longitude, such as 40.4168, -3.7038');
    const isReversed = isLngFirst || /^point/i.test(text) || /^[EW]|[EW]$/i.test(halves[0]);
    const [lat, lng] = isReversed ? halves.reverse() : halves;
    return { lat: readAngle(lat, 'lat'), lng: readAngle(lng, 'lng') };
  };
};
