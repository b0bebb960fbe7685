import PropTypes from 'prop-types';
import { useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { ToneContext } from '../context';
import { COLORS, RADIUS, SMALL_GAP, TONES, layoutStyles } from '../globalStyles';
import { generalStrings } from '../localization';
import { Icon } from './Icon';
import { toneProp } from './propTypes';
import { Touchable } from './Touchable';
import { Type } from './Type';
import { useIsTextLarge } from './useTextScale';

/** `filled` is a screen's one main action, `outlined` any other, and `plain` a link. */
export const Button = ({
  label,
  icon,
  kind = 'outlined',
  tone,
  fills = false,
  isBusy = false,
  disabled = false,
  onPress,
}) => {
  const defaultTone = useContext(ToneContext);
  const share = useIsTextLarge() ? localStyles.byItsWords : layoutStyles.fill;
  const { color } = TONES[tone ?? defaultTone];
  const ink = kind === 'filled' ? COLORS.onFill : color;
  const box = [
    localStyles.box,
    { borderColor: color, backgroundColor: kind === 'filled' ? color : COLORS.card },
  ];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[localStyles.content, kind !== 'plain' && box, fills && share]}
    >
      {isBusy ? (
        <ActivityIndicator aria-label={generalStrings.loading} color={ink} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Type variant={kind === 'plain' ? 'strong' : 'heading'} isCentred style={{ color: ink }}>
        {label}
      </Type>
    </Touchable>
  );
};

Button.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  kind: PropTypes.oneOf(['filled', 'outlined', 'plain']),
  tone: toneProp,
  fills: PropTypes.bool,
  isBusy: PropTypes.bool,
  disabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
};

const localStyles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  byItsWords: { flexGrow: 1, flexShrink: 1 },
  box: {
    alignSelf: 'stretch',
    minHeight: 48,
    padding: SMALL_GAP,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
