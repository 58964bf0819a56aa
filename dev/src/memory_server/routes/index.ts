import type { Routes } from "../route";
import { accountRoutes } from "./account";
import { householdRoutes } from "./household";

export const routes: Routes = {
  ...accountRoutes,
  ...householdRoutes,
};
