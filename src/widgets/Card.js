import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { SMALL_GAP, layoutStyles } from '../globalStyles';
import { Column } from './Column';
import { styleProp } from './propTypes';
import { Type } from './Type';

/** A white panel. `isFlush` drops the padding, for rows and maps that run to its edge. */
export const Card = ({ title, isFlush = false, style, children }) => (
  <Column
    gap={isFlush ? 0 : SMALL_GAP}
    isPadded={!isFlush}
    style={[layoutStyles.outlined, localStyles.clipped, style]}
  >
    {Boolean(title) && (
      <Type variant="heading" role="heading">
        {title}
      </Type>
    )}
    {children}
  </Column>
);

Card.propTypes = {
  title: PropTypes.string,
  isFlush: PropTypes.bool,
  style: styleProp,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
