import { LIMITS } from '@dayround/domain';
import range from 'lodash/range';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADIUS, layoutStyles } from '../../globalStyles';
import { Row } from '../../widgets';

/** Gives each child a square, of the same size however few there are. */
export const PhotoRow = ({ children }) =>
  children.length > 0 && (
    <Row gap={6}>
      {range(LIMITS.photosPerPost).map(place => (
        <View
          key={place}
          style={[layoutStyles.fill, place < children.length && localStyles.square]}
        >
          {children[place]}
        </View>
      ))}
    </Row>
  );

PhotoRow.propTypes = { children: PropTypes.arrayOf(PropTypes.node).isRequired };

const localStyles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    borderRadius: RADIUS,
    backgroundColor: COLORS.zebra,
    overflow: 'hidden',
  },
});
