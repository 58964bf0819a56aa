import { ActivityIndicator } from "react-native";

import { useToneColour, type Tone } from "../theme/tone";

export function Spinner({ tone = "primary", label = "Working" }: { tone?: Tone; label?: string }) {
  return <ActivityIndicator aria-label={label} color={useToneColour({ tone })} />;
}
