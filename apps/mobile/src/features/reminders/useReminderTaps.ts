import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useServices } from "../../services/context";

/** Opens the item or the day of a tapped reminder. */
export function useReminderTaps(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      push.onOpen(({ itemId, date }) => {
        if (itemId) navigation.navigate("ItemDetail", { itemId });
        else navigation.navigate("Tabs", { screen: "Plan", params: { date } }, { pop: true });
      }),
    [push, navigation],
  );
}
