import { hasErrorCode, type Api } from "@bookbag/api";

import { calendarStore } from "../features/calendar/calendarStore";
import { syncCalendar } from "../features/calendar/syncCalendar";
import { clearReminders } from "../features/reminders/clearReminders";
import { selectLocalNotifications } from "../features/reminders/localReminders";
import { registerDevice } from "../features/reminders/registerDevice";
import { toLocalDate } from "../format/dates";
import type { Services } from "../services";
import { getSession } from "../session/session";
import { applyOperations, readQueuedOperations } from "../sync";
import type { Operation } from "../sync/operations";

interface RefreshContext {
  api: Api;
  /** Edits that the server has not had yet. */
  operations: Operation[];
  /** False after a sign-out during the requests, which has already cleared the phone. */
  isSignedIn: () => boolean;
}

async function refreshReminders(services: Services, { api, operations, isSignedIn }: RefreshContext): Promise<void> {
  if ((await services.push.getPermission()) !== "granted") return;
  const schedule = await api.getReminders();
  // The server may have changed to push, and must have a token before the local reminders go.
  if (schedule.delivery === "push") await registerDevice(services.push, api);
  const notifications = selectLocalNotifications(schedule, applyOperations([], operations), services.clock.now());
  if (isSignedIn()) await services.localNotifications.replaceScheduled(notifications);
}

async function refreshCalendar(services: Services, { api, operations, isSignedIn }: RefreshContext): Promise<void> {
  const { calendarId } = (await calendarStore.load(services.storage)).getState();
  if (!calendarId || (await services.calendar.getPermission()) !== "granted") return;
  const household = await api.getHousehold();
  const from = toLocalDate(services.clock.now().getTime(), household.timeZone);
  const items = applyOperations((await api.getPlan(from)).items, operations);
  if (isSignedIn()) await syncCalendar(services, { household, items, from });
}

/** The background task. It brings letters and edits that arrived while the app was closed to the phone. */
export async function refreshInBackground(services: Services): Promise<void> {
  const { api, store, restore } = getSession(services);
  await restore();
  const session = store.getState();
  if (session.status !== "signed_in") return;

  const operations = await readQueuedOperations(services.storage, session.userId);
  const context = { api, operations, isSignedIn: () => store.getState() === session };
  try {
    await refreshReminders(services, context);
    await refreshCalendar(services, context);
  } catch (error) {
    // A removed member must stop getting the household's reminders without opening the app.
    if (hasErrorCode(error, "no_household")) await clearReminders(services);
    throw error;
  }
}
