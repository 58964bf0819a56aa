import type { Routes } from "../route";
import { accountRoutes } from "./account";
import { askRoutes } from "./ask";
import { householdRoutes } from "./household";
import { planRoutes } from "./plan";
import { reminderRoutes } from "./reminders";
import { sourceRoutes } from "./sources";

export const routes: Routes = {
  ...accountRoutes,
  ...askRoutes,
  ...householdRoutes,
  ...planRoutes,
  ...reminderRoutes,
  ...sourceRoutes,
};
