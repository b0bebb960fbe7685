import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const PRESS = 1;
const DISMISSED = 0;
const ALERT = {
  id: 'thread-1',
  channel: 'messages',
  title: 'Omar Said',
  body: 'Is <b> & </b> text?',
  subject: { type: 'thread', params: { userId: 'omar' } },
};

const native = Object.fromEntries(
  [
    'addListener',
    'removeListeners',
    'createChannel',
    'displayNotification',
    'getInitialNotification',
    'cancelDisplayedNotifications',
  ].map(name => [name, jest.fn(async () => null)])
);
NativeModules.NotifeeApiModule = { ...native, ANDROID_API_LEVEL: 34 };
const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask');

const { startAlerts } = require('./alerts');

const crashReporter = { report: jest.fn() };

const shownNotification = async alerts => {
  alerts.show(ALERT);
  await alerts.settled();
  return native.displayNotification.mock.lastCall[0];
};

const emitInBackground = event =>
  Platform.OS === 'android'
    ? headlessTasks.mock.lastCall[1]()(event)
    : DeviceEventEmitter.emit('app.notifee.notification-event-background', event);

test("an alert passes notifee's checks, and its text is not taken for HTML", async () => {
  const notification = await shownNotification(startAlerts(crashReporter));
  expect(notification).toMatchObject(
    Platform.select({
      android: {
        body: 'Is &lt;b&gt; &amp; &lt;/b&gt; text?',
        android: { channelId: 'messages', pressAction: { launchActivity: 'default' } },
      },
      ios: { body: ALERT.body },
    })
  );
});

test('a tap is heard in the foreground, and a swipe is not', async () => {
  const alerts = startAlerts(crashReporter);
  const detail = { notification: await shownNotification(alerts) };
  const onTap = jest.fn();
  alerts.subscribe(onTap);

  [DISMISSED, PRESS].forEach(type =>
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail })
  );

  expect(onTap.mock.calls).toEqual([[ALERT.subject]]);
});

test.each([
  [
    'in the background',
    notification => emitInBackground({ type: PRESS, detail: { notification } }),
  ],
  [
    'that launched the app',
    notification => native.getInitialNotification.mockResolvedValueOnce({ notification }),
  ],
])('a tap %s is heard once, when the pages are there', async (_, tap) => {
  const alerts = startAlerts(crashReporter);
  await tap(await shownNotification(alerts));

  const subject = await new Promise(resolve => {
    alerts.subscribe(resolve);
  });
  const afterNextSignIn = jest.fn();
  alerts.subscribe(afterNextSignIn);

  expect(subject).toEqual(ALERT.subject);
  expect(afterNextSignIn).not.toHaveBeenCalled();
});

test('an alert that fails is reported, and holds up nothing after it', async () => {
  const alerts = startAlerts(crashReporter);
  const failure = new Error('Invalid notification (no valid small icon)');
  native.displayNotification.mockRejectedValueOnce(failure);

  alerts.show(ALERT);
  alerts.dismissAll();
  await alerts.settled();

  expect(crashReporter.report.mock.calls).toEqual([[failure, 'alerts']]);
  expect(native.cancelDisplayedNotifications).toHaveBeenCalled();
});
