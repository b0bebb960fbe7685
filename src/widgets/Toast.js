import PropTypes from 'prop-types';
import { createContext, useContext, useEffect, useId, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextPlaceContext, ToastContext } from '../context';
import { COLORS, GAP, GUTTER, RADIUS, TOUCH_SIZE, layoutStyles } from '../globalStyles';
import { Touchable } from './Touchable';
import { Type } from './Type';

const SHOWN_MS = 4000;
const CLEAR_OF_FOOTER = 136;

const OutletContext = createContext(null);

export const ToastProvider = ({ children }) => {
  const [toast, setToast] = useState(null);
  const [outlets, setOutlets] = useState([]);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? 2 * SHOWN_MS : SHOWN_MS
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const forOutlets = useMemo(() => ({ toast, setToast, outlets, setOutlets }), [toast, outlets]);
  return (
    <ToastContext value={setToast}>
      <OutletContext value={forOutlets}>
        <View style={layoutStyles.fill}>
          {children}
          <ToastOutlet />
        </View>
      </OutletContext>
    </ToastContext>
  );
};

ToastProvider.propTypes = { children: PropTypes.node };

/** Where a toast is drawn. A sheet covers the page, so each has one above it. The newest is used. */
export const ToastOutlet = ({ isAtTop = false }) => {
  const { toast, setToast, outlets, setOutlets } = useContext(OutletContext);
  const id = useId();
  const { top, bottom } = useSafeAreaInsets();

  useEffect(() => {
    setOutlets(others => [...others, id]);
    return () => setOutlets(all => all.filter(other => other !== id));
  }, [id, setOutlets]);

  if (!toast || outlets.at(-1) !== id) return null;
  const act = () => {
    setToast(null);
    toast.action.onPress();
  };
  return (
    <View
      style={[
        localStyles.place,
        isAtTop ? { top: top + GAP } : { bottom: bottom + CLEAR_OF_FOOTER },
        !toast.action && localStyles.passive,
      ]}
    >
      <View style={[layoutStyles.column, localStyles.toast, toast.isError && localStyles.error]}>
        <TextPlaceContext value="footer">
          <Type fills style={[localStyles.ink, localStyles.message]}>
            {toast.message}
          </Type>
          {toast.action && (
            <Touchable onPress={act} style={localStyles.action}>
              <Type variant="strong" style={localStyles.ink}>
                {toast.action.label}
              </Type>
            </Touchable>
          )}
        </TextPlaceContext>
      </View>
    </View>
  );
};

ToastOutlet.propTypes = { isAtTop: PropTypes.bool };

const localStyles = StyleSheet.create({
  place: { position: 'absolute', left: GUTTER, right: GUTTER },
  passive: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: COLORS.text,
  },
  error: { backgroundColor: COLORS.danger },
  message: { paddingVertical: GAP },
  action: { maxWidth: '45%' },
  ink: { color: COLORS.onFill },
});
