import { useEffect, useEffectEvent } from "react";

import { useAccount } from "../auth/useAccount";

/** Calls `onSuggestion` with the name that Apple or Google supplied, once the account has loaded. */
export function useSuggestedName(onSuggestion: (name: string) => void): void {
  const suggestedName = useAccount().data?.suggestedName;
  const suggest = useEffectEvent(onSuggestion);
  useEffect(() => {
    if (suggestedName) suggest(suggestedName);
  }, [suggestedName]);
}
