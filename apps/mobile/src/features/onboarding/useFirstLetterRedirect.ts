import { showToast } from "@bookbag/ui";
import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { useSourcesQuery } from "../sources/useSources";

/** Returns from the calling screen to the plan once a forwarded email has put an item there. */
export function useFirstLetterRedirect(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const sources = useSourcesQuery().data?.pages[0]?.sources ?? [];
  const hasFirstLetter = sources.some(({ kind, itemCount }) => kind === "email" && itemCount > 0);

  useEffect(() => {
    if (!isFocused || !hasFirstLetter) return;
    navigation.goBack();
    showToast({ message: "We’ve read your first letter" });
  }, [isFocused, hasFirstLetter, navigation]);
}
