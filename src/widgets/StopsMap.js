import { haversineM, pinOf, routeOfDay } from '@dayround/domain';
import PropTypes from 'prop-types';

import { COLORS, TONES, VISIT_TONES } from '../globalStyles';
import { frameAround } from '../utilities';
import { PinMap } from './PinMap';
import { recordProp } from './propTypes';

const MARK_SIZE = 24;
const NARROWEST_MAP = 320;
const MOST_RUNS_NAMED = 3;

/** The physician's present name, or the one that the visit kept if they have left the phone. */
export const nameOfStop = ({ visit, physician }) => physician?.name ?? visit.physicianName;

/** The MapMark props of one of a day's stops. The stop `nextId` stands out. */
export const markOfStop = ({ id, number, visit }, nextId) => ({
  label: String(number),
  color: id === nextId ? COLORS.accent : TONES[VISIT_TONES[visit.state]].color,
});

/** Ascending numbers in short: "3–5, 9". */
const labelOfNumbers = numbers => {
  const firsts = numbers.filter(number => !numbers.includes(number - 1));
  const lasts = numbers.filter(number => !numbers.includes(number + 1));
  const runs = firsts.map((first, run) =>
    first === lasts[run] ? first : `${first}–${lasts[run]}`
  );
  return runs.slice(0, MOST_RUNS_NAMED).join(', ') + (runs.length > MOST_RUNS_NAMED ? '…' : '');
};

/** How much ground one mark covers on a map that frames the `points`. */
const markSpanM = (points, height) => {
  const { lat, lng, latSpan, lngSpan } = frameAround(points, height);
  const tallM = 2 * haversineM({ lat, lng }, { lat: lat + latSpan / 2, lng });
  const wideM = 2 * haversineM({ lat, lng }, { lat, lng: lng + lngSpan / 2 });
  return MARK_SIZE * Math.max(tallM / height, wideM / NARROWEST_MAP);
};

/** One pin for each group of stops whose marks would hide each other. It opens the first one due. */
const pinsOf = (stops, nextId, spanM) => {
  const groups = [];
  stops.forEach(stop => {
    const group = groups.find(([first]) => haversineM(first.physician, stop.physician) < spanM);
    if (group) group.push(stop);
    else groups.push([stop]);
  });
  return groups.map(group => {
    const due =
      group.find(({ id }) => id === nextId) ??
      group.find(({ visit }) => visit.state !== 'submitted') ??
      group[0];
    return {
      id: due.id,
      name: group.map(nameOfStop).join(', '),
      ...pinOf(group[0].physician),
      ...markOfStop(due, nextId),
      label: labelOfNumbers(group.map(({ number }) => number)),
    };
  });
};

/**
 * A day's numbered `stops`, joined as they are driven. The optional pin `start` comes before them
 * all, and `here` before those not yet visited. Other props go to PinMap.
 */
export const StopsMap = ({ stops, nextId, start, here, height, ...mapProps }) => {
  const { points, ahead } = routeOfDay(stops);
  if (!points.length) return null;
  const behind = points.slice(0, points.length - ahead.length);
  const line = [start, ...behind, here, ...ahead].filter(Boolean);
  const pinned = stops.filter(({ physician }) => pinOf(physician));
  return (
    <PinMap
      pins={[start, here, ...pinsOf(pinned, nextId, markSpanM(line, height))].filter(Boolean)}
      focus={line}
      lines={[{ id: 'route', points: line, color: COLORS.accent }]}
      height={height}
      {...mapProps}
    />
  );
};

StopsMap.propTypes = {
  stops: PropTypes.arrayOf(recordProp).isRequired,
  nextId: PropTypes.string,
  start: recordProp,
  here: recordProp,
  height: PropTypes.number.isRequired,
};
