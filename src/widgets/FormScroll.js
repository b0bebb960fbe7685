import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

const ROOM_FOR_ERROR = 32;

/** A ScrollView that keeps the focused field in sight when the keyboard takes its room. */
export const FormScroll = ({ children, ...scrollProps }) => {
  const scroll = useRef(null);
  const shown = useRef({ top: 0, height: 0 }).current;

  useEffect(() => {
    const reveal = (_left, top, _width, height) => {
      const y = top + height + ROOM_FOR_ERROR - shown.height;
      if (y > shown.top) scroll.current.scrollTo({ y });
    };
    // A field that is not inside this view is not measured.
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scroll.current.getInnerViewRef(),
        reveal
      )
    );
    return () => subscription.remove();
  }, [shown]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => Object.assign(shown, { top: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => Object.assign(shown, { height: nativeEvent.layout.height })}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
};

FormScroll.propTypes = { children: PropTypes.node };
