import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { useSession } from "../../session/context";
import { householdKey } from "../household/queries";
import { useHousehold } from "../household/useHousehold";

/** Opens the Paywall when the household becomes read-only, and passes the store's renewals to the server. */
export function useBillingEffects(): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const session = useSession();
  const { billing, crashReporting } = useServices();
  const { isOwner, isReadOnly } = useHousehold();

  useEffect(() => {
    if (isReadOnly) navigation.navigate("Paywall");
  }, [isReadOnly, navigation]);

  useEffect(
    () =>
      session.onApiError(({ status }) => {
        if (status === 402) void queryClient.invalidateQueries({ queryKey: householdKey });
      }),
    [session, queryClient],
  );

  useEffect(() => {
    if (!isOwner) return;
    return billing.onChange((signedTransaction) => {
      session.api.submitTransaction(signedTransaction).then(
        (household) => queryClient.setQueryData(householdKey, household),
        (error: unknown) => reportError(crashReporting, error),
      );
    });
  }, [billing, crashReporting, isOwner, queryClient, session]);
}
