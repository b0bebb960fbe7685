import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { COLORS, GAP, SMALL_GAP, layoutStyles } from '../globalStyles';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';
import { Type } from './Type';
import { useIsTextLarge } from './useTextScale';

const MOST_LINES = { usual: 2, large: 4 };

/** One line of a list, striped by its `index`. Children go at its end, or below large text. */
export const ListRow = ({
  index = 0,
  leading,
  title,
  subtitle,
  hasChevron = false,
  isChosen,
  onPress,
  children,
}) => {
  const style = [localStyles.row, index % 2 === 1 && localStyles.striped];
  const isTextLarge = useIsTextLarge();
  // Words are cut short only where a tap leads to the rest, which a choice does not.
  const isCut = onPress && isChosen === undefined;
  const lines = isCut ? MOST_LINES[isTextLarge ? 'large' : 'usual'] : undefined;
  const words = (
    <View style={[localStyles.words, isTextLarge && localStyles.largeWords]}>
      <Type variant="heading" lines={lines}>
        {title}
      </Type>
      {Boolean(subtitle) && (
        <Type variant="secondary" lines={lines}>
          {subtitle}
        </Type>
      )}
    </View>
  );
  const content = (
    <>
      {leading}
      {isTextLarge ? (
        <Row wraps style={layoutStyles.fill}>
          {words}
          {Boolean(children) && <Row>{children}</Row>}
        </Row>
      ) : (
        <>
          {words}
          {children}
        </>
      )}
      {isChosen && <Icon name="check" color={COLORS.accent} />}
      {hasChevron && <Icon name="chevron-right" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable accessibilityState={{ selected: isChosen }} style={style} onPress={() => onPress()}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

ListRow.propTypes = {
  index: PropTypes.number,
  leading: PropTypes.node,
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  hasChevron: PropTypes.bool,
  isChosen: PropTypes.bool,
  onPress: PropTypes.func,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    paddingHorizontal: GAP,
    paddingVertical: SMALL_GAP,
    backgroundColor: COLORS.card,
  },
  words: { flex: 1, minWidth: '40%' },
  largeWords: { minWidth: '75%' },
  striped: { backgroundColor: COLORS.zebra },
});
