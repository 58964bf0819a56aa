import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type LayoutChangeEvent, type ScrollViewInstance } from "react-native";

import { useScrollPaddingBottom } from "../layout/bottomInset";
import { radii, spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";
import { splitParagraphs, type Paragraph, type TextRange } from "./paragraphs";
import { Highlight } from "./Quotation";
import { Text } from "./Text";

/** How much of the letter stays visible above the highlight. */
const CONTEXT_HEIGHT = 140;

export interface LetterReaderProps {
  /** Scrolls with the letter, above it. */
  children: ReactNode;
  /** The heading over the text. */
  title: string;
  text: string;
  highlight?: TextRange;
}

/** Text has no per-character layout, so the position within a paragraph is estimated from the offset. */
function getHighlightTop({ before, highlighted, after }: Paragraph, event: LayoutChangeEvent): number {
  const { y, height } = event.nativeEvent.layout;
  return y + (height * before.length) / (before.length + highlighted.length + after.length);
}

/** A scrolling page that ends in a letter's text, and opens at `highlight`. */
export function LetterReader({ children, title, text, highlight }: LetterReaderProps) {
  const { palette } = useTheme();
  const paddingBottom = useScrollPaddingBottom();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const hasUserScrolled = useRef(false);
  const [cardTop, setCardTop] = useState<number>();
  const [highlightTop, setHighlightTop] = useState<number>();
  const paragraphs = useMemo(() => splitParagraphs(text, highlight), [text, highlight]);
  const firstHighlighted = paragraphs.find(({ highlighted }) => highlighted);

  useEffect(() => {
    if (cardTop === undefined || highlightTop === undefined || hasUserScrolled.current) return;
    scrollRef.current?.scrollTo({ y: Math.max(cardTop + highlightTop - CONTEXT_HEIGHT, 0), animated: false });
  }, [cardTop, highlightTop]);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onScrollBeginDrag={() => (hasUserScrolled.current = true)}
    >
      {children}
      {paragraphs.length > 0 && (
        <>
          <View style={styles.heading}>
            <Text variant="bodyStrong" isHeading>
              {title}
            </Text>
          </View>
          <View
            style={[styles.card, { backgroundColor: palette.surface }]}
            onLayout={(event) => setCardTop(event.nativeEvent.layout.y)}
          >
            {paragraphs.map((paragraph) => (
              <View
                key={paragraph.start}
                onLayout={
                  paragraph === firstHighlighted
                    ? (event) => setHighlightTop(getHighlightTop(paragraph, event))
                    : undefined
                }
              >
                <Text isSelectable>
                  {paragraph.before}
                  {paragraph.highlighted ? <Highlight>{paragraph.highlighted}</Highlight> : null}
                  {paragraph.after}
                </Text>
              </View>
            ))}
          </View>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, marginBottom: spacing.sm - spacing.lg },
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
