import PropTypes from 'prop-types';
import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../globalStyles';
import { RevealErrorContext } from './FormScroll';
import { Type } from './Type';

/** Puts a label above an input and its error below it. */
export const Field = ({ label, error, fills = false, children }) => {
  const view = useRef(null);
  const revealError = useContext(RevealErrorContext);
  const hasError = Boolean(error);
  useEffect(() => {
    if (hasError) revealError(view.current);
  }, [hasError, revealError]);

  return (
    <View ref={view} style={[localStyles.field, fills && layoutStyles.fill]}>
      {Boolean(label) && <Type variant="secondary">{label}</Type>}
      {children}
      {hasError && (
        <Type variant="secondary" tone="danger" role="alert">
          {error}
        </Type>
      )}
    </View>
  );
};

Field.propTypes = {
  label: PropTypes.string,
  error: PropTypes.string,
  fills: PropTypes.bool,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({ field: { gap: 2 } });
