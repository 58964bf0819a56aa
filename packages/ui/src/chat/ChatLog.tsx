import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, type ScrollViewInstance } from "react-native";

import { spacing } from "../theme/tokens";

/** Keeps the newest message in view as messages arrive and as the keyboard opens. */
export function ChatLog({ children }: { children: ReactNode }) {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrollToNewest = () => scrollRef.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onContentSizeChange={scrollToNewest}
      onLayout={scrollToNewest}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
