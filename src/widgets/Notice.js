import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { ToneContext } from '../context';
import { RADIUS, SMALL_GAP, TONES } from '../globalStyles';
import { Icon } from './Icon';
import { Type } from './Type';

const ICONS = {
  info: 'info',
  warning: 'triangle-alert',
  danger: 'circle-alert',
  success: 'circle-check',
};

/** A tinted line that explains something. Children, such as a plain Button, go under it. */
export const Notice = ({ message, tone = 'info', children }) => (
  <View
    role={tone === 'danger' ? 'alert' : 'status'}
    style={[localStyles.notice, { backgroundColor: TONES[tone].tint }]}
  >
    <Icon name={ICONS[tone]} size={18} color={TONES[tone].color} />
    <View style={localStyles.body}>
      <Type style={localStyles.message}>{message}</Type>
      <ToneContext value={tone}>{children}</ToneContext>
    </View>
  </View>
);

Notice.propTypes = {
  message: PropTypes.string.isRequired,
  tone: PropTypes.oneOf(Object.keys(ICONS)),
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SMALL_GAP,
    padding: 10,
    borderRadius: RADIUS,
  },
  body: { flex: 1, alignItems: 'flex-start' },
  message: { alignSelf: 'stretch', fontSize: 13, lineHeight: 18 },
});
