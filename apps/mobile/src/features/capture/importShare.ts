import { v4 as createUuid } from "uuid";

import type { Services } from "../../services";
import type { IncomingShare, SharedFile } from "../../services/incomingShares";
import { draftStore, getDraftPath } from "./draftStore";
import { MAX_FILE_COUNT } from "./limits";
import { addPages } from "./pages";

export interface ImportResult {
  /** The screens that now hold something to check and send. */
  screens: ("PasteText" | "SnapLetter" | "SharedDocuments")[];
  /** Why a part of the share was left out, in the user's words. */
  problem: string | null;
}

const isImage = ({ contentType }: SharedFile): boolean => contentType.startsWith("image/");
const isPdf = ({ contentType }: SharedFile): boolean => contentType === "application/pdf";

/** Adds what another app shared to the drafts, after anything that is already in them. */
export async function importShare(services: Services, { texts, files }: IncomingShare): Promise<ImportResult> {
  const store = await draftStore.load(services.storage);
  const { text, pages, documents } = store.getState();
  const images = files.filter(isImage);
  const pdfs = files.filter(isPdf);
  const screens: ImportResult["screens"] = [];

  if (texts.length > 0) {
    store.setState({ text: [text, ...texts].filter(Boolean).join("\n\n") });
    screens.push("PasteText");
  }
  if (pdfs.length > 0) {
    for (const { uri, name, contentType } of pdfs.slice(0, MAX_FILE_COUNT - documents.length)) {
      const id = createUuid();
      const path = getDraftPath(id, "document.pdf");
      await services.files.copyFrom(uri, path);
      store.setState((state) => ({ documents: [...state.documents, { id, path, name, contentType }] }));
    }
    screens.push("SharedDocuments");
  }
  if (images.length > 0) {
    await addPages(
      services,
      images.slice(0, MAX_FILE_COUNT - pages.length).map(({ uri }) => uri),
    );
    screens.push("SnapLetter");
  }

  const unsupportedFile = files.find((file) => !isImage(file) && !isPdf(file));
  if (unsupportedFile) {
    return { screens, problem: `“${unsupportedFile.name}” isn’t a photo or a PDF. Try forwarding it by email.` };
  }
  const isOverLimit = Math.max(pages.length + images.length, documents.length + pdfs.length) > MAX_FILE_COUNT;
  const problem = `Only ${MAX_FILE_COUNT} fit in one letter. Send these, then share the rest again.`;
  return { screens, problem: isOverLimit ? problem : null };
}
