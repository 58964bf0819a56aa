import { fullCropArea, toPixelRectangle, type CropArea } from "@bookbag/ui";
import { v4 as createUuid } from "uuid";

import type { Services } from "../../services";
import { assembleText } from "./assembleText";
import { draftStore, getDraftPath, type DraftPage } from "./draftStore";

/** About 200 dpi for A4: enough for small print, and ten pages fit the upload limit. */
const MAX_PHOTO_EDGE = 2400;

type PageServices = Pick<Services, "storage" | "files" | "images" | "textRecognition">;

/** The picker and the manipulator write to the cache directory, which the system may empty. */
async function storeDraftImage({ files }: PageServices, pageId: string, uri: string): Promise<string> {
  // A new name each time, because images are cached by URI.
  const path = getDraftPath(pageId, `${createUuid()}.jpg`);
  await files.copyFrom(uri, path);
  return path;
}

function getPhotoUri({ files }: PageServices, page: DraftPage): string {
  const uri = files.getUri(page.photo.path);
  if (!uri) throw new Error(`The photo of draft page ${page.id} does not exist`);
  return uri;
}

async function updatePage({ storage }: PageServices, pageId: string, changes: Partial<DraftPage>): Promise<void> {
  (await draftStore.load(storage)).setState(({ pages }) => ({
    pages: pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page)),
  }));
}

/** Appends a page for each image. */
export async function addPages(services: PageServices, imageUris: string[]): Promise<void> {
  const store = await draftStore.load(services.storage);
  for (const imageUri of imageUris) {
    const id = createUuid();
    const { uri, width, height } = await services.images.normalize(imageUri, MAX_PHOTO_EDGE);
    const photo = { path: await storeDraftImage(services, id, uri), width, height };
    store.setState(({ pages }) => ({ pages: [...pages, { id, photo, cropArea: fullCropArea, result: null }] }));
  }
}

export async function rotatePage(services: PageServices, page: DraftPage): Promise<void> {
  const { uri, width, height } = await services.images.rotateClockwise(getPhotoUri(services, page));
  const photo = { path: await storeDraftImage(services, page.id, uri), width, height };
  await updatePage(services, page.id, { photo, cropArea: fullCropArea, result: null });
}

/** Crops the page and recognises its text. */
export async function recognizePage(services: PageServices, page: DraftPage, cropArea: CropArea): Promise<void> {
  const { uri } = await services.images.crop(getPhotoUri(services, page), toPixelRectangle(cropArea, page.photo));
  const text = assembleText(await services.textRecognition.recognizeLines(uri));
  await updatePage(services, page.id, {
    cropArea,
    result: { path: await storeDraftImage(services, page.id, uri), text },
  });
}

/** Returns the page to the crop step. */
export function reopenPage(services: PageServices, page: DraftPage): Promise<void> {
  return updatePage(services, page.id, { result: null });
}
