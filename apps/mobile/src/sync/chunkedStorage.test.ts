import { createFakeStorage } from "@bookbag/dev/src/services/storage";

import { getChunkedStorage } from "./chunkedStorage";

let storage;
let chunked;

beforeEach(() => {
  storage = createFakeStorage();
  chunked = getChunkedStorage(storage);
});

const readEntries = async () => Promise.all((await storage.getAllKeys()).map((key) => storage.getItem(key)));

test("a 3 MB value is stored in entries under 1 MB and reads back whole", async () => {
  const value = "€".repeat(1_000_000);

  await chunked.setItem("plan", value);

  const byteCounts = (await readEntries()).map((entry) => new TextEncoder().encode(entry).length);
  expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  expect((await chunked.getItem("plan")) === value).toBe(true);
});

test("no entry ends inside an emoji", async () => {
  await chunked.setItem("plan", `x${"🎒".repeat(200_000)}`);

  expect((await readEntries()).every((entry) => entry.isWellFormed())).toBe(true);
});

test("an interrupted write leaves the previous value", async () => {
  await chunked.setItem("plan", "previous");
  const { setItem } = storage;
  jest.spyOn(storage, "setItem").mockImplementationOnce(setItem).mockRejectedValueOnce(new Error("Disk full"));

  await expect(chunked.setItem("plan", "x".repeat(500_000))).rejects.toThrow("Disk full");

  expect(await chunked.getItem("plan")).toBe("previous");
});

test("a shorter value leaves none of a longer one's chunks", async () => {
  await chunked.setItem("plan", "x".repeat(1_000_000));
  await chunked.setItem("plan", "short");

  expect(await storage.getAllKeys()).toHaveLength(2);
});

test("a removal also removes a write that was still in progress", async () => {
  void chunked.setItem("cache.sam", "value");
  await chunked.removeItem("cache.");

  expect(await storage.getAllKeys()).toEqual([]);
});
