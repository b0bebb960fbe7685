import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, GAP, GUTTER, layoutStyles } from '../globalStyles';
import { Column } from './Column';
import { FormScroll } from './FormScroll';
import { Row } from './Row';

/**
 * A page below its header: a fixed `toolbar`, content that scrolls, and `actions` under the thumb.
 * Turn `scrolls` off when the content is a list that scrolls by itself.
 */
export const PageFrame = ({ toolbar, actions, scrolls = true, refreshControl, children }) => {
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={localStyles.page}>
      {Boolean(toolbar) && (
        <Column style={[layoutStyles.column, localStyles.toolbar]}>{toolbar}</Column>
      )}
      {scrolls ? (
        <FormScroll
          contentContainerStyle={[layoutStyles.column, localStyles.content]}
          refreshControl={refreshControl}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={layoutStyles.fill}>{children}</View>
      )}
      <View
        style={[actions && localStyles.footer, { paddingBottom: isAboveTabs ? 0 : insets.bottom }]}
      >
        {Boolean(actions) && (
          <Row gap={10} style={[layoutStyles.column, localStyles.actions]}>
            {actions}
          </Row>
        )}
      </View>
    </View>
  );
};

PageFrame.propTypes = {
  toolbar: PropTypes.node,
  actions: PropTypes.node,
  scrolls: PropTypes.bool,
  refreshControl: PropTypes.node,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.page },
  toolbar: { paddingHorizontal: GUTTER, paddingTop: GAP, paddingBottom: 4 },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingVertical: GAP },
  footer: { backgroundColor: COLORS.card, borderTopColor: COLORS.line, borderTopWidth: 1 },
  actions: { paddingHorizontal: GUTTER, paddingVertical: 10 },
});
