import PropTypes from 'prop-types';

/** What `useForm` returns. */
export const formProp = PropTypes.shape({ field: PropTypes.func.isRequired });
