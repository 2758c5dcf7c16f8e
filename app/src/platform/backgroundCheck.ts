import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'talaan.news';

/** Call it as the app's code loads: the system may run the task before any screen. */
export function defineBackgroundCheck(check: () => Promise<void>): void {
  defineTask(TASK, () =>
    check().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function scheduleBackgroundCheck(wanted: boolean): Promise<void> {
  return wanted ? registerTaskAsync(TASK, { minimumInterval: 15 }) : unregisterTaskAsync(TASK);
}
