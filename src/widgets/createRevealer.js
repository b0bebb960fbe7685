import clamp from 'lodash/clamp';
import { createRef } from 'react';

const MARGIN = 32;

/**
 * Keeps one field of a ScrollView in sight when the keyboard or the footer takes room from it: the
 * one being typed in, or the first of the `faults` once that is asked for.
 */
export const createRevealer = () => {
  const ref = createRef();
  const faulty = new Set();
  const shown = { top: 0, height: 0 };
  let wanted = null;

  const want = field => {
    wanted = field;
  };
  // A field that is not inside this view, such as one in a sheet, is not measured.
  const reveal = () =>
    ref.current &&
    wanted?.measureLayout(ref.current.getInnerViewRef(), (_left, top, _width, height) => {
      // Of a field too tall to fit, the end is shown: that is where its error or its cursor is.
      const bottom = top + height + clamp(shown.height - height, 0, MARGIN);
      const y = Math.max(Math.min(top, shown.top), bottom - shown.height);
      if (y !== shown.top) ref.current?.scrollTo({ y });
    });

  return {
    scrollProps: {
      ref,
      scrollEventThrottle: 100,
      onFocus: ({ target }) => want(target),
      onBlur: ({ target }) => target === wanted && want(null),
      onScroll: ({ nativeEvent }) => {
        shown.top = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent: { layout } }) => {
        const hasShrunk = layout.height < shown.height;
        shown.height = layout.height;
        if (hasShrunk) reveal();
      },
    },
    faults: {
      add: field => {
        faulty.add(field);
        return () => {
          faulty.delete(field);
          if (field === wanted) want(null);
        };
      },
      revealFirst: () => {
        if (faulty.size) [wanted] = faulty;
        reveal();
      },
    },
  };
};
