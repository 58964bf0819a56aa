import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { VirtualList } from "./VirtualList";

const buildList = (titles) => <VirtualList data={titles} renderItem={({ item }) => <Text>{item}</Text>} />;

test("a row's layout event is ignored once the list has shrunk past the row", async () => {
  jest.useFakeTimers();
  await render(buildList(["Disco", "Sports day", "Trip"]));
  const { onLayout } = (await screen.findByText("Trip")).parent.props;

  await screen.rerender(buildList(["Disco"]));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 60 } } })).not.toThrow();
});
