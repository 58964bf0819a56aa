/** Offline copies of sources. They are files because a letter can exceed AsyncStorage's limits. */
import type { Api, SourceDetail, SourceFile } from "@bookbag/api";

import type { FileService } from "../../services/files";

const CACHE_DIRECTORY = "sources";
/** Raise this when `SourceDetail` changes shape. A copy of another version is ignored. */
const CACHE_VERSION = 1;

function getDetailPath(sourceId: string): string {
  return `${CACHE_DIRECTORY}/${sourceId}/detail.v${CACHE_VERSION}.json`;
}

/** Keeps the extension, by which iOS chooses a viewer. The rest of `name` is a sender's input and is not used. */
function getFilePath(sourceId: string, { id, name, contentType }: SourceFile): string {
  const extension = contentType === "application/pdf" ? ".pdf" : (/\.\w{1,5}$/.exec(name)?.[0] ?? "");
  return `${CACHE_DIRECTORY}/${sourceId}/${id}${extension}`;
}

export function isSourceCached(files: FileService, sourceId: string): boolean {
  return files.getUri(getDetailPath(sourceId)) !== null;
}

export async function readCachedSource(files: FileService, sourceId: string): Promise<SourceDetail | null> {
  try {
    return JSON.parse((await files.readText(getDetailPath(sourceId))) ?? "null") as SourceDetail | null;
  } catch {
    // A write that was interrupted leaves invalid JSON, which the next download replaces.
    return null;
  }
}

export function writeCachedSource(files: FileService, source: SourceDetail): Promise<void> {
  return files.write(getDetailPath(source.id), JSON.stringify(source));
}

/** Resolves to the path of the file, downloading it unless a complete copy exists. */
export async function ensureFileCached(
  files: FileService,
  api: Api,
  sourceId: string,
  file: SourceFile,
): Promise<string> {
  const path = getFilePath(sourceId, file);
  if (files.getUri(path) === null || files.getByteCount(path) !== file.byteCount) {
    await files.write(path, new Uint8Array(await api.getSourceFile(sourceId, file.id)));
  }
  return path;
}

export function deleteCachedSource(files: FileService, sourceId: string): void {
  files.deleteDirectory(`${CACHE_DIRECTORY}/${sourceId}`);
}

export function clearSourceCache(files: FileService): void {
  files.deleteDirectory(CACHE_DIRECTORY);
}
