import { createApi, type HttpAdapter, type PlanItem } from "@bookbag/api";
import type { StorageService } from "@bookbag/mobile/src/services/storage";
import { enqueueOperations } from "@bookbag/mobile/src/sync/editQueue";
import { applyOperations, buildUpdate, type ItemChanges } from "@bookbag/mobile/src/sync/operations";
import { planKeys, type CachedPlan } from "@bookbag/mobile/src/sync/planCache";
import { startSyncSession } from "@bookbag/mobile/src/sync/syncSession";
import { AxiosError } from "axios";

import type { MemoryServer } from "./memory_server/server";
import { createHttpAdapter } from "./memory_server/transport";
import { createFakeNetwork } from "./services/network";
import { createFakeStorage } from "./services/storage";

export interface SyncClientOptions {
  userId?: string;
  storage?: StorageService;
  isOnline?: boolean;
  /** How far this phone's clock is ahead of the server's. */
  clockSkewMs?: number;
}

/** One phone's cache and edit queue, without screens, connected to `server`. */
export async function startSyncClient(server: MemoryServer, options: SyncClientOptions = {}) {
  const { userId = "user-sam", storage = createFakeStorage(), isOnline = true, clockSkewMs = 0 } = options;
  const network = createFakeNetwork();
  network.setOnline(isOnline);

  let isNextResponseLost = false;
  const transport = createHttpAdapter(server, () => network.isOnline);
  const adapter: HttpAdapter = async (config) => {
    const response = await transport(config);
    if (config.method === "get" || !isNextResponseLost) return response;
    isNextResponseLost = false;
    throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
  };
  const ignore = async () => undefined;
  const tokens = { getAccessToken: () => "token", getRefreshToken: () => null, save: ignore, expire: ignore };
  const api = createApi({ baseUrl: "https://api.bookbag.example", adapter, tokens });
  const session = await startSyncSession({ api, network, storage, userId });

  function getItems(): PlanItem[] {
    const plan = session.queryClient.getQueryData<CachedPlan>(planKeys.agenda);
    return applyOperations(plan?.items ?? [], session.queue.getState().operations).filter((item) => !item.isDeleted);
  }

  return {
    ...session,
    network,
    storage,
    /** The items as the screens would show them. */
    getItems,
    fetchPlan: () =>
      session.queryClient.prefetchQuery({ queryKey: planKeys.agenda, queryFn: () => api.getPlan(), staleTime: 0 }),
    /** The server applies the next write, and its response does not arrive. */
    loseNextResponse: () => void (isNextResponseLost = true),
    editItem(item: PlanItem, changes: ItemChanges): Promise<void> {
      const now = new Date(server.database.now.getTime() + clockSkewMs);
      enqueueOperations(session.queue, [buildUpdate(item, changes, "sam", now)]);
      return session.flushEdits();
    },
  };
}
