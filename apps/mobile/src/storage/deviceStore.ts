import { useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useServices } from "../services/context";
import type { StorageService } from "../services/storage";
import { getChunkedStorage } from "../sync/chunkedStorage";

type DeviceStore<State> = StoreApi<State & { isLoaded: boolean }>;

export interface DeviceStoreDefinition<State> {
  /** Resolves once the stored state has been read, so that a write cannot be overwritten by it. */
  load(storage: StorageService): Promise<DeviceStore<State>>;
  reset(storage: StorageService): Promise<void>;
  /** For synchronous writes, which must wait for `isLoaded`. */
  useStoreApi(): DeviceStore<State>;
  /** Returns the initial state until `isLoaded`. */
  useState(): State & { isLoaded: boolean };
}

/** Defines state that stays on this phone and survives a restart. Raise `version` when its shape changes. */
export function defineDeviceStore<State extends object>(
  name: string,
  version: number,
  initialState: State,
): DeviceStoreDefinition<State> {
  const instances = new WeakMap<StorageService, ReturnType<typeof createInstance>>();

  function createInstance(storage: StorageService): { store: DeviceStore<State>; loaded: Promise<void> } {
    const store = createStore(
      persist(() => ({ ...initialState, isLoaded: false }), {
        name,
        version,
        storage: createJSONStorage(() => getChunkedStorage(storage)),
        skipHydration: true,
      }),
    );
    const loaded = Promise.resolve(store.persist.rehydrate()).then(() => {
      store.setState((state) => ({ ...state, isLoaded: true }));
    });
    return { store, loaded };
  }

  function getInstance(storage: StorageService): ReturnType<typeof createInstance> {
    const instance = instances.get(storage) ?? createInstance(storage);
    instances.set(storage, instance);
    return instance;
  }

  async function load(storage: StorageService): Promise<DeviceStore<State>> {
    const { store, loaded } = getInstance(storage);
    await loaded;
    return store;
  }

  function useStoreApi(): DeviceStore<State> {
    return getInstance(useServices().storage).store;
  }

  return {
    load,
    useStoreApi,
    async reset(storage) {
      (await load(storage)).setState({ ...initialState, isLoaded: true });
    },
    useState() {
      return useStore(useStoreApi());
    },
  };
}
