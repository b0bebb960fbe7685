import PropTypes from 'prop-types';

import { TONES } from '../globalStyles';

export const styleProp = PropTypes.oneOfType([PropTypes.object, PropTypes.array, PropTypes.bool]);

export const toneProp = PropTypes.oneOf(Object.keys(TONES));

/** A synced record. Its fields are defined in domain/records. */
export const recordProp = PropTypes.shape({ id: PropTypes.string.isRequired });

export const pointProp = PropTypes.shape({
  lat: PropTypes.number.isRequired,
  lng: PropTypes.number.isRequired,
});

/** What PinMap hands to the map component among the services. */
export const mapViewPropTypes = {
  frame: pointProp.isRequired,
  pins: PropTypes.arrayOf(pointProp).isRequired,
  lines: PropTypes.arrayOf(PropTypes.shape({ points: PropTypes.arrayOf(pointProp) })).isRequired,
  circle: pointProp,
  isInteractive: PropTypes.bool.isRequired,
  onPress: PropTypes.func,
  onPinPress: PropTypes.func,
};

export const optionsProp = PropTypes.arrayOf(
  PropTypes.shape({
    id: PropTypes.string,
    name: PropTypes.string.isRequired,
    detail: PropTypes.string,
  })
);
