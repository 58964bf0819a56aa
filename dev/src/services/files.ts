import type { FileService, StoredFile } from "@bookbag/mobile/src/services/files";

import { decodeDataUri, encodeDataUri } from "./dataUri";

/** Keeps each file in `entries` as a data URI, by path. */
export function createFakeFiles(entries: Record<string, string> = {}) {
  function readBytes(path: string): Uint8Array<ArrayBuffer> {
    const uri = entries[path];
    if (uri === undefined) throw new Error(`No file at path "${path}"`);
    return decodeDataUri(uri);
  }

  const fake = {
    previewedPaths: [] as string[],
    listPaths: (): string[] => Object.keys(entries),
    getUri: (path: string): string | null => entries[path] ?? null,
    getByteCount: (path: string): number => (path in entries ? readBytes(path).length : 0),
    readText: async (path: string) => (path in entries ? new TextDecoder().decode(readBytes(path)) : null),
    async write(path: string, content: string | Uint8Array): Promise<void> {
      // A browser detects every image format from its bytes, except SVG.
      entries[path] = encodeDataUri(content, path.endsWith(".svg") ? "image/svg+xml" : "application/octet-stream");
    },
    async copyFrom(sourceUri: string, path: string): Promise<void> {
      if (sourceUri.startsWith("data:")) entries[path] = sourceUri;
      else await fake.write(path, new Uint8Array(await (await fetch(sourceUri)).arrayBuffer()));
    },
    deleteDirectory(directoryPath: string): void {
      const prefix = directoryPath.replace(/\/?$/, "/");
      fake
        .listPaths()
        .filter((path) => path.startsWith(prefix))
        .forEach((path) => delete entries[path]);
    },
    preview: async (path: string): Promise<void> => void fake.previewedPaths.push(path),
    appendToForm(form: FormData, fieldName: string, { path, name, contentType }: StoredFile): void {
      form.append(fieldName, new Blob([readBytes(path)], { type: contentType }), name);
    },
  };
  return fake satisfies FileService;
}
