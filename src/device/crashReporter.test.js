import { Problem } from '@dayround/domain';
import { waitFor } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

const PRIVATE = {
  password: 'tulip-harbour',
  token: 'eyJhbGciOi',
  signInCode: 'K7Q2-9XWM',
  physician: 'Dr Amal Nassar',
  text: 'See you at nine',
  position: '30.04441,31.23571',
};
const words = Object.values(PRIVATE).join(' ');

// Sentry's JavaScript runs as it is, and hands the native SDK each report in base 64.
const captureEnvelope = jest.fn();
NativeModules.RNSentry = new Proxy(
  {
    captureEnvelope: envelope => captureEnvelope(envelope),
    initNativeSdk: async () => true,
    fetchNativeDeviceContexts: async () => ({
      contexts: { device: { model: 'Pixel 8', name: PRIVATE.physician } },
      breadcrumbs: [{ category: 'touch', message: PRIVATE.physician }],
    }),
  },
  { get: (module, method) => module[method] ?? (async () => null) }
);

const Sentry = require('@sentry/react-native');
const { startCrashReporter } = require('./crashReporter');

const sentAfter = async act => {
  captureEnvelope.mockClear();
  act();
  await waitFor(() => expect(captureEnvelope).toHaveBeenCalled());
  const envelope = Buffer.from(captureEnvelope.mock.lastCall[0], 'base64').toString();
  Object.values(PRIVATE).forEach(secret => expect(envelope).not.toContain(secret));
  return JSON.parse(envelope.split('\n')[2]);
};

test('without a DSN, Sentry is not started', () => {
  startCrashReporter(undefined).report(new Error('Lost'), 'sync');
  expect(Sentry.getClient()).toBeUndefined();
});

describe('in a release with a DSN', () => {
  const setGlobalHandler = jest.spyOn(global.ErrorUtils, 'setGlobalHandler');
  let report;

  beforeAll(() => {
    jest.replaceProperty(global, '__DEV__', false);
    global.ErrorUtils.setGlobalHandler(() => {});
    ({ report } = startCrashReporter('https://key@sentry.invalid/1'));
  });
  afterAll(() => Sentry.close());

  test('a sync failure is sent with its code and stack, and none of its words', async () => {
    const event = await sentAfter(() => report(new Problem('invalid', { message: words }), 'sync'));
    expect(event.tags).toMatchObject({ area: 'sync', code: 'invalid' });
    expect(event.contexts.device).toEqual({ model: 'Pixel 8' });
    const [thrown] = event.exception.values;
    expect(thrown).toMatchObject({ type: 'Problem', value: 'invalid' });
    expect(thrown.stacktrace.frames).not.toHaveLength(0);
  });

  test.each([
    [
      'an error with a cause',
      Object.assign(new Error(words, { cause: new Error(words) }), PRIVATE),
    ],
    ['a thrown object', PRIVATE],
    ['a thrown string', words],
    ['a thrown null', null],
  ])('%s is sent with nothing private', async (_, thrown) => {
    const event = await sentAfter(() => report(thrown, 'action'));
    expect(event.tags.area).toBe('action');
  });

  test('an unhandled error is sent by itself', async () => {
    const [onUnhandled] = setGlobalHandler.mock.lastCall;
    const event = await sentAfter(() => onUnhandled(new TypeError(words), false));
    expect(event.exception.values[0].type).toBe('TypeError');
  });

  test('a report that cannot be delivered is dropped without a word', async () => {
    captureEnvelope.mockRejectedValueOnce(new Error('Unreachable'));
    await sentAfter(() => report(new Error('First'), 'sync'));
    const event = await sentAfter(() => report(new RangeError('Second'), 'sync'));
    expect(event.exception.values[0].type).toBe('RangeError');
  });
});
