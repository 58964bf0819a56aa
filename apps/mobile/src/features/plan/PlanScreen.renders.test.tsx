import { buildDeadlineFields, buildItem } from "@bookbag/dev/src/demo/plan";
import { renderApp } from "@bookbag/dev/testing";
import { AgendaHeading, AgendaRow } from "@bookbag/ui";
import { screen, waitFor } from "@testing-library/react-native";

import { addLocalDays } from "../../format/dates";

jest.mock("@bookbag/ui", () => {
  const ui = jest.requireActual("@bookbag/ui");
  return { ...ui, AgendaRow: jest.fn(ui.AgendaRow), AgendaHeading: jest.fn(ui.AgendaHeading) };
});

const buildItems = () =>
  Array.from({ length: 2000 }, (_, index) =>
    buildItem({
      id: `item-${index}`,
      title: `Payment ${index}`,
      amountPence: 100,
      ...buildDeadlineFields(addLocalDays("2026-11-02", index % 200)),
    }),
  );

test("of 2,000 items only the rows near the viewport are mounted", async () => {
  await renderApp({ database: { items: buildItems() } });

  expect((await screen.findAllByRole("checkbox")).length).toBeLessThan(40);
});

test("among 2,000 items a tick renders only its own row and the total", async () => {
  const { user, server } = await renderApp({ database: { items: buildItems() } });
  const checkbox = await screen.findByRole("checkbox", { name: "Payment 0" });
  const planRequestCount = server.getRequestBodies("GET /plan").length;
  AgendaRow.mockClear();
  AgendaHeading.mockClear();

  await user.press(checkbox);
  await waitFor(() => expect(server.getRequestBodies("GET /plan").length).toBeGreaterThan(planRequestCount));

  expect(await screen.findByText("To pay · £1,999")).toBeVisible();
  expect(new Set(AgendaRow.mock.calls.map(([{ title }]) => title))).toEqual(new Set(["Payment 0"]));
  expect(AgendaHeading).not.toHaveBeenCalled();
});
