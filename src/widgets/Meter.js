import clamp from 'lodash/clamp';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS, TONES } from '../globalStyles';
import { toneProp } from './propTypes';

const widthOf = ratio => `${clamp(ratio ?? 0, 0, 1) * 100}%`;

/** A bar filled to a `ratio`, with a tick at `mark`. The figure must stand beside it in words. */
export const Meter = ({ ratio, mark, tone = 'info' }) => (
  <View aria-hidden style={localStyles.track}>
    <View
      style={[localStyles.track, { width: widthOf(ratio), backgroundColor: TONES[tone].color }]}
    />
    {Number.isFinite(mark) && <View style={[localStyles.mark, { left: widthOf(mark) }]} />}
  </View>
);

Meter.propTypes = { ratio: PropTypes.number, mark: PropTypes.number, tone: toneProp };

const localStyles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, backgroundColor: COLORS.infoTint },
  mark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 12,
    marginLeft: -1,
    backgroundColor: COLORS.text,
  },
});
