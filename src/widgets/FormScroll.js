import debounce from 'lodash/debounce';
import PropTypes from 'prop-types';
import { createContext, useCallback, useEffect, useMemo, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';

const MARGIN = 32;
const ONE_SUBMIT_MS = 100;

/** Holds a function that a Field calls with its view when it gets an error. */
export const RevealErrorContext = createContext(() => {});

/** A ScrollView that brings into sight the field that the keyboard hides, or the first with an error. */
export const FormScroll = ({ children, ...scrollProps }) => {
  const scroll = useRef(null);
  const shown = useRef({ top: 0, height: 0 }).current;

  // A field that is not inside this view is not measured.
  const reveal = useCallback(
    field =>
      field?.measureLayout(scroll.current.getInnerViewRef(), (_left, top, _width, height) => {
        const y = Math.min(top, Math.max(shown.top, top + height + MARGIN - shown.height));
        if (y !== shown.top) scroll.current?.scrollTo({ y });
      }),
    [shown]
  );
  const revealFirst = useMemo(
    () => debounce(reveal, ONE_SUBMIT_MS, { leading: true, trailing: false }),
    [reveal]
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      reveal(TextInput.State.currentlyFocusedInput())
    );
    return () => subscription.remove();
  }, [reveal]);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => Object.assign(shown, { top: nativeEvent.contentOffset.y })}
      onLayout={({ nativeEvent }) => Object.assign(shown, { height: nativeEvent.layout.height })}
      {...scrollProps}
    >
      <RevealErrorContext value={revealFirst}>{children}</RevealErrorContext>
    </ScrollView>
  );
};

FormScroll.propTypes = { children: PropTypes.node };
