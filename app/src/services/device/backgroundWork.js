import BackgroundFetch from 'react-native-background-fetch';

const SCHEDULE = {
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
};

/** Runs `work` whenever the system wakes the app, which is at most every 15 minutes. */
export function runInBackground(work) {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = taskId => work().finally(() => finish(taskId));
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => (timeout ? finish(taskId) : run(taskId)));
  // It rejects where the user has turned background refresh off. The server's e-mail copy covers them.
  BackgroundFetch.configure(SCHEDULE, run, finish).catch(() => {});
}
