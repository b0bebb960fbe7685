import { shortfallText } from '@dayround/domain';
import PropTypes from 'prop-types';

import { joinParts } from '../../utilities';
import { PhysicianRow, recordProp, useIsTextLarge } from '../../widgets';

export const shortfallProp = PropTypes.shape({ physician: recordProp, missing: PropTypes.number });

export const keyOfShortfall = ({ physician }) => physician.id;

/** A PhysicianRow that says how many visits are still needed. */
export const ShortfallRow = ({ shortfall: { physician, missing }, ...rowProps }) => (
  <PhysicianRow
    physician={physician}
    subtitle={joinParts(shortfallText(missing), !useIsTextLarge() && physician.area)}
    {...rowProps}
  />
);

ShortfallRow.propTypes = { shortfall: shortfallProp.isRequired };

export const renderShortfall = (shortfall, index) => (
  <ShortfallRow shortfall={shortfall} index={index} />
);
