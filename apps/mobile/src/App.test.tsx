import { renderApp } from "@bookbag/dev/testing";
import { screen } from "@testing-library/react-native";

test("a signed-in member starts on the Plan tab", async () => {
  await renderApp();

  expect(await screen.findByRole("tab", { name: "Plan" })).toBeSelected();
});
