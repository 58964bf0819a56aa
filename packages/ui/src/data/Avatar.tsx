import { Text as StyledText, View } from "react-native-css/components";

import { useTheme } from "../theme/useTheme";

export interface AvatarProps {
  name: string;
  /** A child's stored colour. An adult has none. */
  childColour?: string;
}

export function Avatar({ name, childColour }: AvatarProps) {
  const { palette, getChildColour } = useTheme();
  const { solid, tint } = childColour
    ? getChildColour(childColour)
    : { solid: palette.textMuted, tint: palette.border };
  const [initial = ""] = name.trim();
  return (
    <View
      aria-hidden
      className="size-[36px] items-center justify-center rounded-pill"
      style={{ backgroundColor: tint }}
    >
      <StyledText className="type-bodyStrong" style={{ color: solid }} maxFontSizeMultiplier={1.25}>
        {initial.toUpperCase()}
      </StyledText>
    </View>
  );
}
