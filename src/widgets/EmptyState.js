import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS, GUTTER, SMALL_GAP } from '../globalStyles';
import { Icon } from './Icon';
import { Type } from './Type';

/** Says why there is nothing to show. Children offer what to do next. */
export const EmptyState = ({ icon, title, message, children }) => (
  <View style={localStyles.empty}>
    <View style={localStyles.disc}>
      <Icon name={icon} size={26} color={COLORS.info} />
    </View>
    <Type variant="heading" isCentred>
      {title}
    </Type>
    {Boolean(message) && (
      <Type variant="secondary" isCentred>
        {message}
      </Type>
    )}
    {children}
  </View>
);

EmptyState.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  empty: { gap: SMALL_GAP, paddingHorizontal: GUTTER, paddingVertical: 2 * GUTTER },
  disc: {
    alignSelf: 'center',
    padding: GUTTER,
    borderRadius: 99,
    backgroundColor: COLORS.infoTint,
  },
});
