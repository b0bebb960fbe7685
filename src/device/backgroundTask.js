import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  minimumFetchInterval: 15, // minutes: the least that either system allows
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** Has the system run `work` from time to time; on Android, also once the app is closed. */
export const scheduleBackgroundTask = (work, crashReporter) => {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId =>
    work()
      .catch(error => crashReporter.report(error, 'background'))
      .finally(() => finish(taskId));

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId)
  );
  // iOS rejects when the user has turned background refresh off, which is theirs to decide.
  return BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
};
