import PropTypes from 'prop-types';
import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { FaultsContext } from '../context';
import { layoutStyles } from '../globalStyles';
import { styleProp } from './propTypes';
import { Type } from './Type';

/** Puts a label above an input and its error below it. */
export const Field = ({ label, error, fills = false, style, children }) => {
  const view = useRef(null);
  const faults = useContext(FaultsContext);
  const hasError = Boolean(error);
  useEffect(() => (hasError ? faults.add(view.current) : undefined), [hasError, faults]);

  return (
    <View ref={view} style={[localStyles.field, fills && layoutStyles.fill, style]}>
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
  style: styleProp,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({ field: { gap: 2 } });
