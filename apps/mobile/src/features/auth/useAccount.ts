import type { Account } from "@bookbag/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "../../session/context";

export const accountKey = ["account"] as const;

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: accountKey, queryFn: useApi().getAccount });
}
