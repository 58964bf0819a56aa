import { View } from "react-native-css/components";

import { useToneColour, type ToneProps } from "../theme/tone";

const sizeClasses = { sm: "size-[5px]", md: "size-[9px]" };

export function Dot({ size = "md", ...toneProps }: ToneProps & { size?: keyof typeof sizeClasses }) {
  const backgroundColor = useToneColour(toneProps);
  return <View className={`rounded-pill ${sizeClasses[size]}`} style={{ backgroundColor }} />;
}
