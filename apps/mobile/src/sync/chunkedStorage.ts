import { createTaskQueue } from "../createTaskQueue";
import type { StorageService } from "../services/storage";

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a chunk under 1 MB. */
const MAX_CHUNK_LENGTH = 300_000;

interface Manifest {
  generation: number;
  chunkCount: number;
}

export type KeyValueStorage = Pick<StorageService, "getItem" | "setItem" | "removeItem">;

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    // Half a surrogate pair does not survive the native store's conversion to UTF-8.
    const end = (value.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

const getChunkKey = (key: string, generation: number, index: number) => `${key}.${generation}.${index}`;

const getChunkKeys = (key: string, manifest: Manifest | null) =>
  manifest
    ? Array.from({ length: manifest.chunkCount }, (_, index) => getChunkKey(key, manifest.generation, index))
    : [];

/**
 * Stores values of any size, although Android's AsyncStorage cannot read an entry over 2 MB.
 * The manifest is written after its chunks, so an interrupted write leaves the previous value.
 * `removeItem` removes every entry whose key starts with `key`.
 */
function createChunkedStorage(storage: StorageService): KeyValueStorage {
  const runInOrder = createTaskQueue();

  async function readManifest(key: string): Promise<Manifest | null> {
    const json = await storage.getItem(key);
    return json ? (JSON.parse(json) as Manifest) : null;
  }

  const removeKeys = (keys: string[]) => Promise.all(keys.map((key) => storage.removeItem(key)));

  return {
    getItem: (key) =>
      runInOrder(async () => {
        const chunkKeys = getChunkKeys(key, await readManifest(key));
        const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
        return chunks.length === 0 || chunks.includes(null) ? null : chunks.join("");
      }),

    setItem: (key, value) =>
      runInOrder(async () => {
        const previous = await readManifest(key);
        const generation = previous?.generation === 0 ? 1 : 0;
        const chunks = splitIntoChunks(value);
        await Promise.all(chunks.map((chunk, index) => storage.setItem(getChunkKey(key, generation, index), chunk)));
        await storage.setItem(key, JSON.stringify({ generation, chunkCount: chunks.length } satisfies Manifest));
        await removeKeys(getChunkKeys(key, previous));
      }),

    removeItem: (key) =>
      runInOrder(async () => {
        await removeKeys((await storage.getAllKeys()).filter((storedKey) => storedKey.startsWith(key)));
      }),
  };
}

const instances = new WeakMap<StorageService, KeyValueStorage>();

/** One instance for each `storage`, so that a removal waits for the writes that preceded it. */
export function getChunkedStorage(storage: StorageService): KeyValueStorage {
  const instance = instances.get(storage) ?? createChunkedStorage(storage);
  instances.set(storage, instance);
  return instance;
}
