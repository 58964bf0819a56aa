import { View } from "react-native-css/components";
import Svg, { Path, Rect } from "react-native-svg";

import { useTheme } from "../theme/useTheme";

/** A school book bag whose flap is an envelope's. The app icons in apps/mobile/assets show the same mark. */
export function Logo({ size }: { size: number }) {
  const { palette } = useTheme();
  const line = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d="M35 28v-6a9 9 0 0 1 9-9h12a9 9 0 0 1 9 9v6" stroke={palette.primary} strokeWidth={7} {...line} />
        <Rect x={7} y={26} width={86} height={62} rx={13} fill={palette.primary} />
        <Path d="M7 43l43 19 43-19" stroke={palette.background} strokeWidth={4} {...line} />
        <Rect x={36} y={47} width={28} height={28} rx={14} fill={palette.background} />
        <Path d="M43.5 61.5l4.5 4.5 8.5-9.5" stroke={palette.primary} strokeWidth={4} {...line} />
      </Svg>
    </View>
  );
}
