import { FAR_M, checkInPointOf, pinOf, pointAt } from '@dayround/domain';
import PropTypes from 'prop-types';

import { COLORS } from '../../globalStyles';
import { visitStrings } from '../../localization';
import { PinMap, recordProp } from '../../widgets';

/** The pin that a visit is measured against, the 300 m around it, and the check-in. */
export const VisitMap = ({ visit, physician, extraPins = [], height = 110 }) => {
  const pin = pointAt(visit.pinLat, visit.pinLng) ?? pinOf(physician);
  const checkIn = checkInPointOf(visit);
  const color = visit.distanceM > FAR_M ? COLORS.danger : COLORS.info;
  const pins = [
    ...extraPins,
    checkIn && { ...checkIn, id: 'checkIn', name: visitStrings.checkInPin, color },
    pin && { ...pin, id: 'pin', name: visit.physicianName, label: physician?.class },
  ].filter(Boolean);

  return (
    pins.length > 0 && (
      <PinMap
        label={visitStrings.map}
        pins={pins}
        lines={pin && checkIn ? [{ id: 'distance', points: [pin, checkIn], color }] : []}
        circle={pin && { ...pin, radiusM: FAR_M }}
        height={height}
      />
    )
  );
};

VisitMap.propTypes = {
  visit: recordProp.isRequired,
  physician: recordProp,
  extraPins: PropTypes.arrayOf(recordProp),
  height: PropTypes.number,
};
