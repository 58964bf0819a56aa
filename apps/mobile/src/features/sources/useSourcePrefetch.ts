import { useEffect } from "react";

import { useServices } from "../../services/context";
import { useApi } from "../../session/context";
import { useIsOnline, usePlan } from "../../sync";
import { isSourceCached, writeCachedSource } from "./sourceCache";
import { useSourcesQuery } from "./useSources";

/** Downloads the text of the newest sources and of those behind the plan, so that they open offline. */
export function useSourcePrefetch(): void {
  const api = useApi();
  const { files } = useServices();
  const isOnline = useIsOnline();
  const planItems = usePlan().query.data?.items;
  const newestSources = useSourcesQuery().data?.pages[0]?.sources;

  useEffect(() => {
    if (!isOnline) return;
    let isCancelled = false;
    const sourceIds = new Set([
      ...(planItems ?? []).flatMap(({ sourceId }) => sourceId ?? []),
      ...(newestSources ?? []).filter(({ status }) => status === "done" || status === "empty").map(({ id }) => id),
    ]);

    async function downloadMissingSources(): Promise<void> {
      for (const sourceId of sourceIds) {
        if (isSourceCached(files, sourceId)) continue;
        const source = await api.getSource(sourceId);
        if (isCancelled) return;
        await writeCachedSource(files, source);
      }
    }
    // After a failure the viewer downloads the source when it is opened, and reports the error there.
    downloadMissingSources().catch(() => undefined);
    return () => {
      isCancelled = true;
    };
  }, [api, files, isOnline, planItems, newestSources]);
}
