import { Button, EmptyState } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";

import { useHousehold } from "../../household/useHousehold";

export function EmptyPlan() {
  const navigation = useNavigation();
  const { isReadOnly } = useHousehold();
  return (
    <EmptyState
      icon="calendar"
      title="Nothing yet — forward a school email or snap a letter"
      message="We’ll pick out the dates and to-dos."
    >
      <Button icon="mail" label="Forward an email" onPress={() => navigation.navigate("ForwardingAddress")} />
      <Button
        icon="camera"
        label="Snap a letter"
        variant="secondary"
        isDisabled={isReadOnly}
        onPress={() => navigation.navigate("SnapLetter")}
      />
    </EmptyState>
  );
}
