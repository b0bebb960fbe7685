import { pinOf } from '@dayround/domain';
import PropTypes from 'prop-types';

import { COLORS, TONES, VISIT_TONES } from '../globalStyles';
import { PinMap } from './PinMap';
import { recordProp } from './propTypes';

/** The MapMark props of one of a day's stops. The stop `nextId` stands out. */
export const markOfStop = ({ id, number, visit }, nextId) => ({
  label: String(number),
  color: id === nextId ? COLORS.accent : TONES[VISIT_TONES[visit.state]].color,
});

/** A day's numbered `stops`, joined in order from an optional `start` pin. Other props go to PinMap. */
export const StopsMap = ({ stops, nextId, start, ...mapProps }) => {
  const stopPins = stops
    .filter(({ physician }) => pinOf(physician))
    .map(stop => ({
      id: stop.id,
      name: stop.physician.name,
      ...pinOf(stop.physician),
      ...markOfStop(stop, nextId),
    }));
  const pins = start ? [start, ...stopPins] : stopPins;
  return (
    stopPins.length > 0 && (
      <PinMap
        pins={pins}
        lines={[{ id: 'route', points: pins, color: COLORS.accent }]}
        {...mapProps}
      />
    )
  );
};

StopsMap.propTypes = {
  stops: PropTypes.arrayOf(recordProp).isRequired,
  nextId: PropTypes.string,
  start: recordProp,
};
