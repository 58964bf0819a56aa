/** The cached server state with the queued edits applied on top. */
import type { Holiday, PlanItem } from "@bookbag/api";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useHousehold } from "../features/household/useHousehold";
import { toLocalDate } from "../format/dates";
import { useServices } from "../services/context";
import { applyOperations } from "./operations";
import { planKeys, type CachedPlan } from "./planCache";
import { useQueuedOperations, useSyncSession } from "./SyncProvider";

const NO_HOLIDAYS: Holiday[] = [];

export function usePlan() {
  const { api } = useSyncSession();
  const { clock } = useServices();
  const { timeZone } = useHousehold();
  const operations = useQueuedOperations();
  const query = useQuery({
    queryKey: planKeys.agenda,
    queryFn: async (): Promise<CachedPlan> => {
      const from = toLocalDate(clock.now(), timeZone);
      return { ...(await api.getPlan(from)), from };
    },
  });

  const plan = query.data;
  const items = useMemo(
    () => applyOperations(plan?.items ?? [], operations).filter(({ isDeleted }) => !isDeleted),
    [plan, operations],
  );
  return { query, items, holidays: plan?.holidays ?? NO_HOLIDAYS, from: plan?.from };
}

/** One item, fetched by itself when the plan lacks it because it is past or deleted. */
export function usePlanItem(itemId: string) {
  const { api } = useSyncSession();
  const operations = useQueuedOperations();
  const plan = usePlan();
  const findItem = (items: readonly PlanItem[]) => items.find(({ id }) => id === itemId);
  const planItem = findItem(plan.items);
  const itemQuery = useQuery({
    queryKey: planKeys.item(itemId),
    queryFn: () => api.getItem(itemId),
    enabled: !planItem,
  });

  const item = planItem ?? findItem(applyOperations(itemQuery.data ? [itemQuery.data] : [], operations));
  const { error, isFetching, refetch } = planItem ? plan.query : itemQuery;
  return { query: { data: item, error, isFetching, refetch }, planItems: plan.items };
}
