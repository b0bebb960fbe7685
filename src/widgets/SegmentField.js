import PropTypes from 'prop-types';

import { Field } from './Field';
import { SegmentBar } from './SegmentBar';

/** A SegmentBar in a form, with its label above and its error below. */
export const SegmentField = ({ label, error, ...barProps }) => (
  <Field label={label} error={error}>
    <SegmentBar label={label} {...barProps} />
  </Field>
);

SegmentField.propTypes = { label: PropTypes.string.isRequired, error: PropTypes.string };
