import type { CropArea } from "@bookbag/ui";

import type { Services } from "../../services";
import type { StoredFile } from "../../services/files";
import { defineDeviceStore } from "../../storage/deviceStore";

const DRAFT_DIRECTORY = "drafts";

export interface DraftPage {
  id: string;
  photo: { path: string; width: number; height: number };
  cropArea: CropArea;
  /** Null until the user has accepted the crop. */
  result: { path: string; text: string } | null;
}

/** What has not been uploaded yet. */
export interface Drafts {
  pages: DraftPage[];
  text: string;
  /** PDFs that another app has shared. */
  documents: (StoredFile & { id: string })[];
}

export const draftStore = defineDeviceStore<Drafts>("bookbag.drafts", 1, { pages: [], text: "", documents: [] });

export type DraftServices = Pick<Services, "storage" | "files">;

/** Each page and document has a directory of its own, named by its id. */
export function getDraftPath(id: string, fileName = ""): string {
  return `${DRAFT_DIRECTORY}/${id}/${fileName}`;
}

export async function removeDraftEntries(
  { storage, files }: DraftServices,
  entries: readonly { id: string }[],
): Promise<void> {
  const ids = new Set(entries.map(({ id }) => id));
  (await draftStore.load(storage)).setState(({ pages, documents }) => ({
    pages: pages.filter(({ id }) => !ids.has(id)),
    documents: documents.filter(({ id }) => !ids.has(id)),
  }));
  ids.forEach((id) => files.deleteDirectory(getDraftPath(id)));
}

export async function clearDrafts({ storage, files }: DraftServices): Promise<void> {
  await draftStore.reset(storage);
  files.deleteDirectory(DRAFT_DIRECTORY);
}
