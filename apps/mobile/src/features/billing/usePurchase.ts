import { showToast } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import type { BillingPlan } from "../../services/billing";
import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { householdKey } from "../household/queries";
import { useHousehold } from "../household/useHousehold";

export function usePurchase() {
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { billing } = useServices();
  const { household, isOwner } = useHousehold();
  const statusQuery = useQuery({
    queryKey: ["billing"],
    queryFn: () => billing.getStatus(),
    enabled: isOwner,
    meta: { persist: false },
  });

  async function redeemTransaction(signedTransaction: string): Promise<void> {
    const updated = await api.submitTransaction(signedTransaction);
    queryClient.setQueryData(householdKey, updated);
    if (updated.subscriptionState === "expired") return showToast({ message: "That subscription has ended." });
    showToast({ message: "You’re subscribed. Thank you!" });
    if (navigation.isFocused()) navigation.goBack();
  }

  const checkout = useMutation({
    mutationFn: async (choice: BillingPlan | "restore") => {
      const signedTransaction = await (choice === "restore"
        ? billing.restore()
        : billing.purchase(choice, household.id));
      if (signedTransaction) await redeemTransaction(signedTransaction);
      else if (choice === "restore") showToast({ message: "We found no purchase to restore." });
    },
  });

  return { statusQuery, checkout };
}
