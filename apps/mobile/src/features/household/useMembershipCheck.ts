import { useEffect } from "react";

import { showError } from "../../errors/showError";
import { useSession } from "../../session/context";

/** Clears the phone as soon as any call shows that the user is no longer a member. */
export function useMembershipCheck(): void {
  const session = useSession();
  useEffect(
    () =>
      session.onApiError((error) => {
        if (error.code !== "no_household") return;
        showError(error);
        void session.clearHouseholdData();
      }),
    [session],
  );
}
