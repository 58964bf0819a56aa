import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { Platform } from "react-native";

import { DatePicker } from "./DatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === "android";
const getPickerProps = () => (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];

async function renderPicker(mode, initialValue) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await render(<DatePicker mode={mode} title="Due" initialValue={initialValue} {...callbacks} />);
  return callbacks;
}

test("the system's picker opens at the given day", async () => {
  await renderPicker("date", "2026-11-06");

  expect(getPickerProps()).toMatchObject({ mode: "date", value: new Date(2026, 10, 6) });
});

test.each([
  ["date", "2026-11-06", "2026-11-09"],
  ["time", "09:00", "16:30"],
])("a picked %s is confirmed as text", async (mode, initialValue, expected) => {
  const { onConfirm } = await renderPicker(mode, initialValue);

  await act(() => getPickerProps().onValueChange({}, new Date(2026, 10, 9, 16, 30)));
  if (!isAndroid) await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test("dismissing the picker cancels", async () => {
  const { onCancel } = await renderPicker("date", "2026-11-06");

  if (isAndroid) getPickerProps().onDismiss();
  else await userEvent.press(screen.getByRole("button", { name: "Close" }));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
