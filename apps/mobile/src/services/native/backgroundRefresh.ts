import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import type { BackgroundRefreshService } from "../backgroundRefresh";

const TASK_NAME = "background-refresh";
const MINIMUM_INTERVAL_MINUTES = 60;

/** Must be called at module scope of the entry point: the system runs the task without mounting the app. */
export function defineBackgroundRefresh(refresh: () => Promise<void>): void {
  defineTask(TASK_NAME, () =>
    refresh().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const nativeBackgroundRefresh: BackgroundRefreshService = {
  register: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregister: () => unregisterTaskAsync(TASK_NAME),
};
