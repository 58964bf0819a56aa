import type { Account } from "@bookbag/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "../../session/context";
import { useHousehold } from "../household/useHousehold";

export const accountKey = ["account"] as const;

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: accountKey, queryFn: useApi().getAccount });
}

/** The addresses that the member's letters may come from. Empty for an identity with no verified address. */
export function useSendingAddresses(): string[] {
  const { member } = useHousehold();
  return useAccount().data?.addresses ?? [member.email].filter(Boolean);
}
