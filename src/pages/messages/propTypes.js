import PropTypes from 'prop-types';

/** Whom a thread is with: one colleague, or a manager's team. */
export const addressProp = PropTypes.shape({
  userId: PropTypes.string,
  managerId: PropTypes.string,
});
