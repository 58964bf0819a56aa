import { View } from "react-native-css/components";

import { Icon } from "../data/Icon";
import { Touchable } from "./Touchable";

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const stateClass = isChecked ? "border-primary bg-primary" : "border-textMuted";
  return (
    <View className={`size-[26px] items-center justify-center rounded-pill border-2 ${stateClass}`}>
      {isChecked && <Icon name="check" size="sm" tone="onPrimary" />}
    </View>
  );
}

export interface CheckboxProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Checkbox(props: CheckboxProps) {
  return (
    <Touchable {...props} role="checkbox" className="w-[52px] items-center justify-center self-stretch">
      <CheckMark isChecked={props.isChecked} />
    </Touchable>
  );
}
