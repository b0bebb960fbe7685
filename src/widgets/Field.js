import PropTypes from 'prop-types';

import { Column } from './Column';
import { Type } from './Type';

/** Puts a label above an input and its error below it. */
export const Field = ({ label, error, fills = false, children }) => (
  <Column gap={2} fills={fills}>
    {Boolean(label) && <Type variant="secondary">{label}</Type>}
    {children}
    {Boolean(error) && (
      <Type variant="secondary" tone="danger" role="alert">
        {error}
      </Type>
    )}
  </Column>
);

Field.propTypes = {
  label: PropTypes.string,
  error: PropTypes.string,
  fills: PropTypes.bool,
  children: PropTypes.node,
};
