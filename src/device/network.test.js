import { DeviceEventEmitter, NativeModules } from 'react-native';

const WIFI = { type: 'wifi', isConnected: true, details: { isConnectionExpensive: false } };
const NONE = { type: 'none', isConnected: false, details: null };
const UNKNOWN = { type: 'unknown', isConnected: null, details: null };

NativeModules.RNCNetInfo = {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => WIFI,
};

const { network } = require('./network');

const changeTo = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

test('only a missing network counts as offline, and no address is probed', async () => {
  const probe = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
  const listener = jest.fn();
  const stop = network.subscribe(listener);
  await new Promise(setImmediate);
  expect(listener).toHaveBeenLastCalledWith(true);

  changeTo(NONE);
  expect(listener).toHaveBeenLastCalledWith(false);
  changeTo(UNKNOWN);
  expect(listener).toHaveBeenLastCalledWith(true);

  stop();
  changeTo(NONE);
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(probe).not.toHaveBeenCalled();
});
