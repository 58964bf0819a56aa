import type { ReactNode } from "react";
import { View } from "react-native-css/components";

import { Text } from "../text/Text";

/** The member's own message. */
export function QuestionBubble({ text }: { text: string }) {
  return (
    <View className="max-w-[85%] self-end rounded-card rounded-br-[6px] bg-primary px-lg py-[10px]">
      <Text tone="onPrimary" isSelectable>
        {text}
      </Text>
    </View>
  );
}

export function AnswerBubble({ children }: { children: ReactNode }) {
  return (
    <View className="max-w-[90%] gap-sm self-start rounded-card rounded-bl-[6px] bg-surface px-[14px] py-md">
      {children}
    </View>
  );
}

/** Placeholder bubbles, shown while the history loads. */
export function ChatSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-md">
      <View className="h-[41px] w-[60%] self-end rounded-card rounded-br-[6px] bg-border" />
      <View className="h-[120px] w-[85%] rounded-card rounded-bl-[6px] bg-surface" />
      <View className="h-[41px] w-[45%] self-end rounded-card rounded-br-[6px] bg-border" />
      <View className="h-[66px] w-[70%] rounded-card rounded-bl-[6px] bg-surface" />
    </View>
  );
}
