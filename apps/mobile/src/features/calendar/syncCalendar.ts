import { createTaskQueue } from "../../createTaskQueue";
import type { Services } from "../../services";
import type { CalendarService, DeviceEvent, EventContent } from "../../services/calendar";
import { calendarStore } from "./calendarStore";
import {
  diffCalendar,
  getSyncRange,
  hashContent,
  selectTaggedEvents,
  type CalendarLink,
  type CalendarSnapshot,
} from "./diffCalendar";
import { getLastDate } from "./eventContent";

export type PlanSnapshot = Pick<CalendarSnapshot<DeviceEvent>, "household" | "items" | "from">;
type CalendarServices = Pick<Services, "calendar" | "storage" | "clock">;

export interface StopOptions {
  householdId: string;
  today: string;
  /** Deletes the household's events, past ones included. */
  shouldRemoveEvents: boolean;
}

// Two writers at once, such as the app and its background task, would each create the missing events.
const runInOrder = createTaskQueue();

/** Writes the plan to the chosen calendar, and takes it out of any calendar that was chosen before. */
export function syncCalendar(services: CalendarServices, plan: PlanSnapshot): Promise<void> {
  return runInOrder(() => writePlan(services, plan));
}

export function stopCalendarSync(services: CalendarServices, options: StopOptions): Promise<void> {
  return runInOrder(() => disableSync(services, options));
}

function listEvents(calendar: CalendarService, calendarId: string, from: string): Promise<DeviceEvent[]> {
  const { start, end } = getSyncRange(from);
  return calendar.listEvents(calendarId, start, end);
}

/** Makes one calendar match `plan`. An event that cannot be written does not stop the others. */
async function writeCalendar(
  calendar: CalendarService,
  calendarId: string,
  plan: PlanSnapshot,
  previousLinks: CalendarLink[],
): Promise<{ links: CalendarLink[]; errors: unknown[] }> {
  const events = await listEvents(calendar, calendarId, plan.from);
  const eventIds = new Set(events.map(({ id }) => id));
  const links = previousLinks.filter((link) => link.calendarId === calendarId && eventIds.has(link.deviceEventId));
  const { creates, updates, deletes } = diffCalendar({ ...plan, links, events });

  const linksByEventId = new Map(links.map((link) => [link.deviceEventId, link]));
  function saveLink(planItemId: string, deviceEventId: string, content: EventContent): void {
    const written = { contentHash: hashContent(content), lastDate: getLastDate(content.schedule) };
    linksByEventId.set(deviceEventId, { planItemId, deviceEventId, calendarId, ...written });
  }
  const results = await Promise.allSettled([
    ...creates.map(async ({ itemId, content }) => {
      saveLink(itemId, await calendar.createEvent(calendarId, content), content);
    }),
    ...updates.map(async ({ itemId, content, event }) => {
      await event.update(content);
      saveLink(itemId, event.id, content);
    }),
    ...deletes.map(async (event) => {
      await event.delete();
      linksByEventId.delete(event.id);
    }),
  ]);
  const errors = results.flatMap((result): unknown[] => (result.status === "rejected" ? [result.reason] : []));
  return { links: [...linksByEventId.values()], errors };
}

async function writePlan({ calendar, storage, clock }: CalendarServices, plan: PlanSnapshot): Promise<void> {
  const store = await calendarStore.load(storage);
  const { calendarId, links: previousLinks } = store.getState();
  if (!calendarId) return;

  try {
    const writableIds = (await calendar.listWritableCalendars()).map(({ id }) => id);
    if (!writableIds.includes(calendarId)) {
      store.setState({ problem: "calendar_missing" });
      return;
    }
    const { links, errors } = await writeCalendar(calendar, calendarId, plan, previousLinks);
    const emptyPlan = { ...plan, items: plan.items.map((item) => ({ ...item, isDeleted: true })) };
    for (const previousId of writableIds) {
      if (previousId === calendarId || !previousLinks.some((link) => link.calendarId === previousId)) continue;
      const removal = await writeCalendar(calendar, previousId, emptyPlan, previousLinks);
      // The remaining links make the next sync try the removal again.
      if (removal.errors.length > 0) links.push(...removal.links);
      errors.push(...removal.errors);
    }
    store.setState({ links });
    if (errors.length > 0) throw errors[0];
    store.setState({ lastSyncedAt: clock.now().toISOString(), problem: null });
  } catch (error) {
    store.setState({ problem: "write_failed" });
    throw error;
  }
}

async function disableSync({ calendar, storage }: CalendarServices, options: StopOptions): Promise<void> {
  const store = await calendarStore.load(storage);
  const { calendarId, problem } = store.getState();
  if (options.shouldRemoveEvents && calendarId && problem !== "calendar_missing") {
    const events = await listEvents(calendar, calendarId, options.today);
    await Promise.all(selectTaggedEvents(events, options.householdId).map((event) => event.delete()));
  }
  store.setState({ calendarId: null, lastSyncedAt: null, problem: null });
}
