import { hasErrorCode, type Household } from "@bookbag/api";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "../../session/context";

export const householdKey = ["household"] as const;

/** The data is null for a user who has no household. */
export function useHouseholdQuery(): UseQueryResult<Household | null> {
  const api = useApi();
  return useQuery({
    queryKey: householdKey,
    queryFn: async () => {
      try {
        return await api.getHousehold();
      } catch (error) {
        if (hasErrorCode(error, "no_household")) return null;
        throw error;
      }
    },
  });
}
