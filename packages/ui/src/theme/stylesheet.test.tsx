/** The stylesheet as a phone resolves it, which differs from the browser preview. */
import "../../global.css";

import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { colorScheme } from "react-native-css";

import { Button, Checkbox, Chip, DetailRow, IconButton, ListRow, PickerField, Text, TextField } from "..";
import { palettes, typography } from "./tokens";

const onPress = () => undefined;

beforeEach(() => colorScheme.set("light"));

test.each(Object.entries(typography))("%s text has its size and line height", async (variant, { size, lineHeight }) => {
  await render(<Text variant={variant}>Sports day</Text>);

  expect(screen.getByText("Sports day")).toHaveStyle({ fontSize: size, lineHeight });
});

test("a class follows the system's colour scheme", async () => {
  await render(<Button label="Save" onPress={onPress} />);
  expect(screen.getByRole("button")).toHaveStyle({ backgroundColor: palettes.light.primary });

  await act(() => colorScheme.set("dark"));

  expect(screen.getByRole("button")).toHaveStyle({ backgroundColor: palettes.dark.primary });
});

test("a code field centres its text", async () => {
  await render(<TextField label="Code" variant="code" />);

  expect(screen.getByLabelText("Code")).toHaveStyle({ textAlign: "center" });
});

describe.each([
  ["Button", "button", <Button key="" label="Trip" variant="text" size="md" onPress={onPress} />],
  ["IconButton", "button", <IconButton key="" icon="add" label="Trip" onPress={onPress} />],
  ["Chip", "radio", <Chip key="" role="radio" label="Trip" onPress={onPress} />],
  ["Checkbox", "checkbox", <Checkbox key="" label="Trip" isChecked onPress={onPress} />],
  ["ListRow", "button", <ListRow key="" title="Trip" onPress={onPress} />],
  ["DetailRow", "button", <DetailRow key="" icon="event" label="Trip" value="Friday" onPress={onPress} />],
  ["PickerField", "button", <PickerField key="" label="Trip" valueText="Friday" onPress={onPress} />],
])("%s", (_name, role, element) => {
  const renderControl = async () => (await render(element)).getByRole(role, { name: /^Trip/ });

  test("has a role, a label and a 44 pt target", async () => {
    const { minWidth, minHeight } = StyleSheet.flatten((await renderControl()).props.style);

    expect(Math.min(minWidth, minHeight)).toBeGreaterThanOrEqual(44);
  });

  test("shows that it is pressed", async () => {
    const control = await renderControl();

    await fireEvent(control, "pressIn");

    expect(control).toHaveStyle({ opacity: 0.6 });
  });
});
