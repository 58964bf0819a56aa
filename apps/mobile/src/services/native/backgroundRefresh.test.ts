import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { defineBackgroundRefresh, nativeBackgroundRefresh } from "./backgroundRefresh";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function defineRefresh(refresh: () => Promise<void>) {
  defineBackgroundRefresh(refresh);
  const [name, executor] = jest.mocked(defineTask).mock.lastCall ?? [];
  return { name, runTask: () => executor?.({} as never) };
}

test("registers the task under the name that it was defined with", async () => {
  const { name } = defineRefresh(async () => undefined);

  await nativeBackgroundRefresh.register();

  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 60 });
});

test("reports a completed refresh as a success", async () => {
  expect(await defineRefresh(async () => undefined).runTask()).toBe(BackgroundTaskResult.Success);
});

test("reports a rejected refresh as a failure", async () => {
  expect(await defineRefresh(() => Promise.reject(new Error("offline"))).runTask()).toBe(BackgroundTaskResult.Failed);
});
