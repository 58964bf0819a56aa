import { View } from "react-native-css/components";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-[6px] overflow-hidden rounded-pill bg-border"
    >
      <View className="h-full rounded-pill bg-primary" style={{ width: `${percentage}%` }} />
    </View>
  );
}
