import { Inline } from "../layout/Stack";
import { Text } from "../text/Text";
import type { Tone } from "../theme/tone";
import { useHasLargeText } from "../theme/useLineWidth";
import { IconTile, type IconTileProps } from "./Icon";

/** The line above a detail screen's title, which says what kind of record it shows. */
export function Overline({ tile, text, tone }: { tile: IconTileProps; text: string; tone: Tone }) {
  const hasLargeText = useHasLargeText();
  return (
    <Inline>
      {!hasLargeText && <IconTile {...tile} />}
      <Text variant="bodyStrong" tone={tone}>
        {text}
      </Text>
    </Inline>
  );
}
