import PropTypes from 'prop-types';
import { useContext, useLayoutEffect } from 'react';
import { Easing, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import ModalBox from 'react-native-modalbox';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LockedContext, TextPlaceContext, ToneContext } from '../context';
import { COLORS, GAP, GUTTER, SMALL_GAP, TOUCH_SIZE, layoutStyles } from '../globalStyles';
import { generalStrings } from '../localization';
import { FrameBody } from './FrameBody';
import { IconAction } from './IconAction';
import { Row } from './Row';
import { SheetLayer } from './SheetLayer';
import { ToastOutlet } from './Toast';
import { Type } from './Type';

/**
 * Slides up over the page for as long as it is mounted, with `actions` at its foot. With `scrolls`
 * off it takes the full height, for a list that scrolls by itself. On iOS the system's pickers open
 * beneath it, so close it when opening one.
 */
export const Sheet = ({ title, actions, scrolls = true, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const isLocked = useContext(LockedContext);
  // KeyboardAvoidingView does not notice a keyboard that is already up.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  if (isLocked) return null;
  return (
    <SheetLayer label={title} onBack={onClose}>
      <ModalBox
        isOpen
        position="top"
        swipeToClose={false}
        backdropPressToClose={false}
        keyboardTopOffset={0}
        animationDuration={180}
        easing={Easing.out(Easing.quad)}
        useNativeDriver={false}
        style={localStyles.box}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={layoutStyles.fill}
        >
          <View onAccessibilityEscape={() => onClose()} style={layoutStyles.fill}>
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => onClose()}
              style={[{ minHeight: insets.top + TOUCH_SIZE }, scrolls && layoutStyles.fill]}
            />
            <View style={[layoutStyles.column, localStyles.sheet, !scrolls && layoutStyles.fill]}>
              <Row style={localStyles.header}>
                <Type variant="heading" role="heading" isFixed fills style={localStyles.title}>
                  {title}
                </Type>
                <IconAction
                  icon="x"
                  label={generalStrings.close}
                  color={COLORS.secondary}
                  onPress={onClose}
                />
              </Row>
              {/* A sheet takes nothing from the notice or the toolbar that opened it. */}
              <ToneContext value="accent">
                <TextPlaceContext value="scrolling">
                  <FrameBody scrolls={scrolls} actions={actions} bottomInset={insets.bottom}>
                    {children}
                  </FrameBody>
                </TextPlaceContext>
              </ToneContext>
            </View>
            <ToastOutlet isAtTop />
          </View>
        </KeyboardAvoidingView>
      </ModalBox>
    </SheetLayer>
  );
};

Sheet.propTypes = {
  title: PropTypes.string.isRequired,
  actions: PropTypes.node,
  scrolls: PropTypes.bool,
  onClose: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const localStyles = StyleSheet.create({
  box: { backgroundColor: 'transparent' },
  sheet: {
    flexShrink: 1,
    backgroundColor: COLORS.page,
    borderTopLeftRadius: GAP,
    borderTopRightRadius: GAP,
    overflow: 'hidden',
  },
  header: {
    padding: 4,
    paddingLeft: GUTTER,
    backgroundColor: COLORS.card,
    borderBottomColor: COLORS.line,
    borderBottomWidth: 1,
  },
  title: { paddingVertical: SMALL_GAP },
});
