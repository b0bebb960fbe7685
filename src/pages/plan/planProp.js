import PropTypes from 'prop-types';

import { recordProp } from '../../widgets';

/** What `selectPlan` gives. */
export const planProp = PropTypes.shape({
  cycle: recordProp.isRequired,
  status: PropTypes.string.isRequired,
});
