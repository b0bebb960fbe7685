import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import PropTypes from 'prop-types';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextPlaceContext } from '../context';
import { COLORS, GAP, GUTTER, layoutStyles } from '../globalStyles';
import { Column } from './Column';
import { FrameBody } from './FrameBody';
import { useIsKeyboardUp } from './useIsKeyboardUp';

/**
 * A page below its header: a fixed `toolbar`, content that scrolls, and `actions` under the thumb.
 * Turn `scrolls` off when the content is a list that scrolls by itself.
 */
export const PageFrame = ({ toolbar, actions, scrolls = true, refreshControl, children }) => {
  const insets = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardUp = useIsKeyboardUp();
  return (
    <View style={localStyles.page}>
      {Boolean(toolbar) && (
        <TextPlaceContext value="fixed">
          <Column style={[layoutStyles.column, localStyles.toolbar]}>{toolbar}</Column>
        </TextPlaceContext>
      )}
      <FrameBody
        scrolls={scrolls}
        refreshControl={refreshControl}
        actions={actions}
        bottomInset={isAboveTabs || isKeyboardUp ? 0 : insets.bottom}
      >
        {children}
      </FrameBody>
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
});
