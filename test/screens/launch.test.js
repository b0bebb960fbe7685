import { newId } from '@dayround/domain';
import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AppRegistry, DeviceEventEmitter, NativeModules, TurboModuleRegistry } from 'react-native';

import { createLink } from '../../dev/backend/link.js';
import { PASSWORD, emailOf, sampleId } from '../../dev/sample/company.js';
import { startBackend } from '../support/backend.js';
import { afterTest } from '../support/cleanup.js';
import { physicianFields } from '../support/records.js';
import { tap, type } from '../support/screens.js';

// A phone that has been used before, so that no server address in `.env` comes into it.
const rows = new Map([['installation deviceId', newId()]]);
const account = JSON.stringify({ serverUrl: 'https://localhost' });

// Whatever else is asked of one of these resolves to nothing.
const NATIVE_MODULES = {
  NotifeeApiModule: {},
  RNAsyncStorage: {
    getKeys: async () => [],
    getValues: async (db, keys) => keys.map(key => ({ key, value: rows.get(`${db} ${key}`) })),
    setValues: async (db, values) =>
      values.forEach(({ key, value }) => rows.set(`${db} ${key}`, value)),
  },
  RNBackgroundFetch: {},
  RNCGeolocation: {},
  RNCNetInfo: { getCurrentState: async () => ({ type: 'wifi', isConnected: true }) },
  RNDocumentPicker: {},
  RNEncryptedStorage: { getItem: async () => account },
  RNMapsAirModule: {},
  ReactNativeBiometrics: {},
  ReactNativeFs: {},
};

Object.entries(NATIVE_MODULES).forEach(([name, methods]) => {
  NativeModules[name] = new Proxy(methods, { get: (_, key) => methods[key] ?? (async () => null) });
});
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name => (/^RNC\w+Picker$/.test(name) ? {} : getEnforcing(name)));

test("the phone's own entry point signs in, saves what it pulls, and syncs when woken", async () => {
  const backend = await startBackend();
  await backend.as('rep').create('physician', physicianFields({ name: 'Dr Mei Tanaka' }));
  axios.defaults.adapter = createLink(backend.app).adapter;
  global.WebSocket = jest.fn(() => ({ close: () => {} }));
  const registering = jest.spyOn(AppRegistry, 'registerComponent');

  await import('../../index.js');
  const Dayround = registering.mock.calls.find(([name]) => name === 'Dayround')[1]();
  afterTest(render(<Dayround />).unmount);
  await type('E-mail', emailOf('rep'));
  await type('Password', PASSWORD);
  await tap('Sign in');
  await waitFor(() => expect([...rows.values()].join()).toContain('Dr Mei Tanaka'));

  await backend.as('admin').change('user', sampleId('rep'), { active: false });
  DeviceEventEmitter.emit('fetch', { taskId: 'periodic' });
  expect(await screen.findByText(/has been deactivated/)).toBeOnTheScreen();
});
