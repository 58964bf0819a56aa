import { View } from "react-native-css/components";

import { Text } from "../text/Text";

/** A screen's title and its explanation, as the first thing in the scrolling content. */
export function Intro({ title, message }: { title: string; message?: string }) {
  return (
    <View className="gap-sm px-xs">
      <Text variant="largeTitle">{title}</Text>
      {message ? <Text tone="muted">{message}</Text> : null}
    </View>
  );
}
