import { showToast, type CropArea } from "@bookbag/ui";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { draftStore, removeDraftEntries, type DraftPage } from "./draftStore";
import { hasEnoughText, MAX_FILE_COUNT } from "./limits";
import { addPages, recognizePage, reopenPage, rotatePage } from "./pages";
import { useSourceUpload } from "./useSourceUpload";

export type SnapLetter = ReturnType<typeof useSnapLetter>;

/** With `opensCamera`, the camera opens at once unless there is a draft to resume. */
export function useSnapLetter(opensCamera: boolean) {
  const services = useServices();
  const { pages, isLoaded } = draftStore.useState();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [refusedPages, setRefusedPages] = useState<DraftPage[]>();
  const discardPages = () => removeDraftEntries(services, pages);
  const upload = useSourceUpload(discardPages);
  const pageTask = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    onError: (error) => {
      reportError(services.crashReporting, error);
      showToast({ message: "That photo couldn’t be opened. Please try another.", isError: true });
    },
  });
  const results = pages.flatMap(({ result }) => result ?? []);
  const text = results
    .map((result) => result.text)
    .filter(Boolean)
    .join("\n\n");

  async function addPhoto(replacedPages: DraftPage[] = []): Promise<void> {
    const imageUris = await services.images.takePhoto();
    setIsCameraDenied(imageUris === "permission_denied");
    if (imageUris === "permission_denied" || imageUris.length === 0) return;
    await addPages(services, imageUris);
    await removeDraftEntries(services, replacedPages);
  }

  async function addFromLibrary(): Promise<void> {
    // Some Android pickers ignore the selection limit.
    const remainingCount = MAX_FILE_COUNT - pages.length;
    await addPages(services, (await services.images.pickFromLibrary(remainingCount)).slice(0, remainingCount));
  }

  const takePhoto = () => pageTask.mutate(() => addPhoto());
  const takeFirstPhoto = useEffectEvent(() => pages.length === 0 && takePhoto());
  useEffect(() => {
    if (opensCamera && isLoaded) takeFirstPhoto();
  }, [opensCamera, isLoaded]);

  return {
    isLoaded,
    pages,
    text,
    upload,
    isCameraDenied,
    // The prompt goes as soon as the pages change.
    needsRetake: refusedPages === pages,
    isBusy: pageTask.isPending || upload.isUploading,
    canAddPage: pages.length < MAX_FILE_COUNT,
    pageToCrop: pages.find(({ result }) => !result),
    getUri: (path: string) => services.files.getUri(path),
    openSettings: () => void services.openSettings(),
    takePhoto,
    pickFromLibrary: () => pageTask.mutate(addFromLibrary),
    rotatePage: (page: DraftPage) => pageTask.mutate(() => rotatePage(services, page)),
    acceptCrop: (page: DraftPage, area: CropArea) => pageTask.mutate(() => recognizePage(services, page, area)),
    adjustPage: (page: DraftPage) => void reopenPage(services, page),
    removePage: (page: DraftPage) => void removeDraftEntries(services, [page]),
    discardPages: () => void discardPages(),
    retakePhoto: () => pageTask.mutate(() => addPhoto(pages)),
    uploadLetter() {
      if (!hasEnoughText(text)) {
        setRefusedPages(pages);
        return;
      }
      const files = results.map(({ path }, index) => ({
        path,
        name: `Page ${index + 1}.jpg`,
        contentType: "image/jpeg",
      }));
      upload.start({ kind: "photo", text, files });
    },
  };
}
