import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { BackHandler } from "react-native";

import type { TabScreenProps } from "../../../navigation/types";
import type { Agenda } from "./useAgenda";

/** Connects the agenda to what happens outside its screen. */
export function useAgendaNavigation({ navigation, route }: TabScreenProps<"Plan">, agenda: Agenda): void {
  const { selectDay, scrollToTop, setSearchText } = agenda;

  // A reminder for several items opens the plan at their day.
  const requestedDay = route.params?.date;
  useEffect(() => {
    if (!requestedDay) return;
    selectDay(requestedDay);
    navigation.setParams({ date: undefined });
  }, [requestedDay, selectDay, navigation]);

  // Pressing the open tab again returns to today.
  useEffect(
    () => navigation.addListener("tabPress", () => navigation.isFocused() && scrollToTop()),
    [navigation, scrollToTop],
  );

  // Android's back button closes the search before it leaves the app.
  const isSearching = agenda.searchText !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!isSearching) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setSearchText(undefined);
        return true;
      });
      return () => subscription.remove();
    }, [isSearching, setSearchText]),
  );
}
