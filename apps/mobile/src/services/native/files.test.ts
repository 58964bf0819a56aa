import { nativeFiles } from "./files";

// These run against expo-file-system's own in-memory mock of its native module.

test("reads back text that was written to a new directory", async () => {
  await nativeFiles.write("sources/trip/detail.json", "£12.50");

  expect(await nativeFiles.readText("sources/trip/detail.json")).toBe("£12.50");
});

test("reports a missing file as null", async () => {
  expect([nativeFiles.getUri("missing.jpg"), await nativeFiles.readText("missing.jpg")]).toEqual([null, null]);
});

test("copies a file from a URI", async () => {
  await nativeFiles.write("original.jpg", new Uint8Array([1, 2, 3]));

  await nativeFiles.copyFrom(nativeFiles.getUri("original.jpg") ?? "", "drafts/page/copy.jpg");

  expect(nativeFiles.getByteCount("drafts/page/copy.jpg")).toBe(3);
});

test("deletes a directory with its contents", async () => {
  await nativeFiles.write("cache/nested/file.txt", "text");

  nativeFiles.deleteDirectory("cache");

  expect(nativeFiles.getUri("cache/nested/file.txt")).toBeNull();
});

test("deleting a missing directory does nothing", () => {
  expect(() => nativeFiles.deleteDirectory("missing")).not.toThrow();
});

test("appends a file to a form by its URI", async () => {
  await nativeFiles.write("page.jpg", "bytes");
  const append = jest.fn();

  nativeFiles.appendToForm({ append } as never, "file", {
    path: "page.jpg",
    name: "Page 1.jpg",
    contentType: "image/jpeg",
  });

  expect(append).toHaveBeenCalledWith("file", {
    uri: nativeFiles.getUri("page.jpg"),
    name: "Page 1.jpg",
    type: "image/jpeg",
  });
});
