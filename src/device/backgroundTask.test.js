import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';

const AVAILABLE = 2;

const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(async () => AVAILABLE),
  finish: jest.fn(),
};
NativeModules.RNBackgroundFetch = native;
const headlessTasks = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockReturnValue();

const { scheduleBackgroundTask } = require('./backgroundTask');

const WAKES = {
  'in the background': event => DeviceEventEmitter.emit('fetch', event),
  closed: event => headlessTasks.mock.lastCall[1]()(event),
};

describe.each(Object.entries(WAKES))('with the app %s', (_, wake) => {
  const finishedAfter = async (work, timeout) => {
    const report = jest.fn();
    await scheduleBackgroundTask(work, { report });
    const taskId = await new Promise(resolve => {
      native.finish.mockImplementation(resolve);
      wake({ taskId: 'fetch-1', timeout });
    });
    return { taskId, reports: report.mock.calls };
  };

  test('the task is finished even when its work fails', async () => {
    const failure = new Error('Disk full');
    expect(await finishedAfter(() => Promise.reject(failure), false)).toEqual({
      taskId: 'fetch-1',
      reports: [[failure, 'background']],
    });
  });

  test('a task that is out of time is finished at once', async () => {
    const work = jest.fn();
    expect(await finishedAfter(work, true)).toEqual({ taskId: 'fetch-1', reports: [] });
    expect(work).not.toHaveBeenCalled();
  });
});

test('the app starts though background refresh is turned off', async () => {
  native.configure.mockRejectedValueOnce(new Error('1'));
  await expect(scheduleBackgroundTask(jest.fn(), {})).resolves.toBeUndefined();
});
