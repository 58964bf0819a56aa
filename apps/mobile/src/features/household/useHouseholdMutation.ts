import { useMutation, useQueryClient } from "@tanstack/react-query";

import { householdKey } from "./queries";

/** Returns a function that refetches the household, and resolves once the screens have the result. */
export function useHouseholdRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: householdKey });
}

/** A change to the household. It stays pending until the screens show its result. */
export function useHouseholdMutation<Input = void, Result = unknown>(
  change: (input: Input) => Promise<Result>,
  onError?: (error: Error) => void,
) {
  const refreshHousehold = useHouseholdRefresh();
  return useMutation({
    mutationFn: (input: Input) => change(input),
    onSuccess: refreshHousehold,
    onError: (error) => onError?.(error),
  });
}
