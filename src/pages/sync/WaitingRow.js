import PropTypes from 'prop-types';

import { ListRow, recordProp } from '../../widgets';
import { useChangeLabel } from './useChangeLabel';

export const WaitingRow = ({ change, index }) => (
  <ListRow index={index} {...useChangeLabel({ ...change, fields: {} })} />
);

WaitingRow.propTypes = { change: recordProp.isRequired, index: PropTypes.number.isRequired };
