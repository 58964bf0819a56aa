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
