import type { StorageService } from "@bookbag/mobile/src/services/storage";

export function createFakeStorage() {
  const entries = new Map<string, string>();
  const fake = {
    getItem: async (key: string) => entries.get(key) ?? null,
    setItem: async (key: string, value: string) => void entries.set(key, value),
    removeItem: async (key: string) => void entries.delete(key),
    getAllKeys: async () => [...entries.keys()],
    /** Every stored value, as one string to search. */
    joinValues: (): string => [...entries.values()].join(),
  };
  return fake satisfies StorageService;
}
