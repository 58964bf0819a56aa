import type { Routes } from "../route";
import { accountRoutes } from "./account";
import { householdRoutes } from "./household";
import { planRoutes } from "./plan";

export const routes: Routes = {
  ...accountRoutes,
  ...householdRoutes,
  ...planRoutes,
};
