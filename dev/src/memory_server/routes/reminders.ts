import type { ReminderSchedule } from "@bookbag/api";

import type { Routes } from "../route";

export const reminderRoutes: Routes = {
  "GET /reminders": ({ database }): ReminderSchedule => database.reminders,
  "POST /devices": () => undefined,
};
