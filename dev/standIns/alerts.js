import mapValues from 'lodash/mapValues.js';

import { createSwitch } from './switch.js';

/** The `alerts` service as a notification tray in memory, with `shown`, `onChange` and `tap` to work it. */
export const createAlerts = () => {
  const changes = createSwitch();
  let shown = [];
  let onTap = null;

  const without = id => shown.filter(alert => alert.id !== id);
  const edits = mapValues(
    { show: alert => [...without(alert.id), alert], dismiss: without, dismissAll: () => [] },
    edit => value => {
      shown = edit(value);
      changes.turn(shown.length > 0);
    }
  );

  return {
    ...edits,
    askPermission: async () => {},
    settled: async () => {},
    subscribe: listener => {
      onTap = listener;
      return () => {
        onTap = null;
      };
    },

    shown: () => shown,
    onChange: changes.subscribe,
    tap: ({ id, subject }) => {
      edits.dismiss(id);
      onTap?.(subject);
    },
  };
};
