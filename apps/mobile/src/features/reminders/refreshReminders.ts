import { hasErrorCode } from "@bookbag/api";

import type { Services } from "../../services";
import { getSession } from "../../session/session";
import { applyOperations, readQueuedOperations } from "../../sync";
import { clearReminders } from "./clearReminders";
import { selectLocalNotifications } from "./localReminders";
import { registerDevice } from "./registerDevice";

/** The background task: it picks up letters that arrived, and ticks that others made, while the app was closed. */
export async function refreshReminders(services: Services): Promise<void> {
  const session = getSession(services);
  await session.restore();
  const state = session.store.getState();
  if (state.status !== "signed_in" || (await services.push.getPermission()) !== "granted") return;

  const schedule = await session.api.getReminders().catch(async (error: unknown) => {
    // A removed member must stop getting the household's reminders without opening the app.
    if (hasErrorCode(error, "no_household")) await clearReminders(services);
    throw error;
  });
  // The server may have changed to push, and must have a token before the local reminders go.
  if (schedule.delivery === "push") await registerDevice(services.push, session.api);
  const editedItems = applyOperations([], await readQueuedOperations(services.storage, state.userId));
  // A sign-out during the requests has already cleared the reminders.
  if (session.store.getState() !== state) return;
  await services.localNotifications.replaceScheduled(
    selectLocalNotifications(schedule, editedItems, services.clock.now()),
  );
}
