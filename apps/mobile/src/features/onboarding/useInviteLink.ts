import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { usePendingInvite } from "./pendingInvite";

/** Opens Join, which both signed-in navigators have, when an invite is waiting. */
export function useInviteLink(): void {
  const navigation = useNavigation();
  const { invite } = usePendingInvite();
  useEffect(() => {
    if (invite) navigation.navigate("Join");
  }, [invite, navigation]);
}
