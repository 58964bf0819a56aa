import { reportError } from "../errors/reportError";
import { calendarStore } from "../features/calendar/calendarStore";
import { clearDrafts } from "../features/capture/draftStore";
import { clearReminders } from "../features/reminders/clearReminders";
import { clearSourceCache } from "../features/sources/sourceCache";
import type { Services } from "../services";
import { clearCache, clearEditQueues } from "../sync/syncSession";

export interface ClearOptions {
  /** True when the session expired, so that unsent edits survive until the same user signs in again. */
  shouldKeepEdits: boolean;
}

/** Removes the household's data from the phone. One failed step does not stop the others. */
export async function clearLocalData(services: Services, { shouldKeepEdits }: ClearOptions): Promise<void> {
  const steps: (() => unknown)[] = [
    () => clearCache(services.storage),
    () => shouldKeepEdits || clearEditQueues(services.storage),
    () => clearSourceCache(services.files),
    () => clearReminders(services),
    () => services.backgroundRefresh.unregister(),
    () => shouldKeepEdits || clearDrafts(services),
    () => shouldKeepEdits || calendarStore.reset(services.storage),
  ];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      reportError(services.crashReporting, error);
    }
  }
}
