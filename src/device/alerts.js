import notifee, { AndroidImportance, EventType } from '@notifee/react-native';
import escape from 'lodash/escape';
import identity from 'lodash/identity';
import once from 'lodash/once';
import { Platform } from 'react-native';

import { COLORS } from '../globalStyles';
import { alertStrings } from '../localization';

const IMPORTANCE = { messages: AndroidImportance.HIGH, sync: AndroidImportance.DEFAULT };

// On Android, notifee reads a title and a body as HTML.
const asPlainText = Platform.OS === 'android' ? escape : identity;

const display = async ({ id, channel, title, body, subject }) => {
  await notifee.createChannel({
    id: channel,
    name: alertStrings.channels[channel],
    importance: IMPORTANCE[channel],
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: asPlainText(title),
    body: asPlainText(body),
    data: { subject: JSON.stringify(subject) },
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: COLORS.accent,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
};

/**
 * Local notifications. It has to be started at launch, to hear the tap that woke the app.
 * No call rejects: an alert that cannot be shown must not fail a sync.
 */
export const startAlerts = crashReporter => {
  let calls = Promise.resolve();
  let listener = null;
  let unheard = null;

  const report = error => crashReporter.report(error, 'alerts');
  // One after another, so that a dismissal never overtakes the alert that it is for.
  const inTurn = call => value => {
    calls = calls.then(() => call(value)).catch(report);
  };

  const open = ({ data }) => {
    const subject = JSON.parse(data.subject);
    if (listener) listener(subject);
    else unheard = subject;
  };
  const onEvent = async ({ type, detail }) => type === EventType.PRESS && open(detail.notification);
  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  const openLaunchingAlert = once(() =>
    notifee.getInitialNotification().then(tap => tap && open(tap.notification), report)
  );

  return {
    askPermission: () => notifee.requestPermission().catch(report),
    show: inTurn(display),
    dismiss: inTurn(id => notifee.cancelDisplayedNotification(id)),
    dismissAll: inTurn(() => notifee.cancelDisplayedNotifications()),
    settled: () => calls,
    /** Calls `onTap(subject)` for each tap, and for one that came before. Returns a stopper. */
    subscribe: onTap => {
      listener = onTap;
      if (unheard) onTap(unheard);
      unheard = null;
      openLaunchingAlert();
      return () => {
        listener = null;
      };
    },
  };
};
