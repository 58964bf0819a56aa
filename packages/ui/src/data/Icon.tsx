import { View } from "react-native-css/components";

import { useToneColour, type ToneProps } from "../theme/tone";
import { useTheme } from "../theme/useTheme";
import { icons, type IconName } from "./icons";

const sizes = { sm: 16, md: 20, lg: 24, xl: 32 };

export interface IconProps extends ToneProps {
  name: IconName;
  size?: keyof typeof sizes;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = "md", isFilled, ...toneProps }: IconProps) {
  const Glyph = icons[name];
  const color = useToneColour(toneProps);
  return (
    <View aria-hidden>
      <Glyph size={sizes[size]} color={color} weight={isFilled ? "fill" : "bold"} />
    </View>
  );
}

const tileSizeClasses = { md: "size-[36px] rounded-tile", xl: "size-[72px] rounded-sheet" };
const tileTints = { primary: "primaryTint", danger: "dangerTint", muted: "border" } as const;

export interface IconTileProps {
  name: IconName;
  size?: keyof typeof tileSizeClasses;
  tone?: keyof typeof tileTints;
  childColour?: string;
}

/** An icon on a tinted square. */
export function IconTile({ name, size = "md", tone = "primary", childColour }: IconTileProps) {
  const { palette, getChildColour } = useTheme();
  const backgroundColor = childColour ? getChildColour(childColour).tint : palette[tileTints[tone]];
  return (
    <View className={`items-center justify-center ${tileSizeClasses[size]}`} style={{ backgroundColor }}>
      <Icon name={name} size={size} tone={tone} childColour={childColour} />
    </View>
  );
}
