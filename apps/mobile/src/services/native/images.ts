import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from "expo-image-picker";

import type { ImageService, LocalImage } from "../images";

/** A page may be rotated and re-encoded several times before it is cropped. */
const WORKING_QUALITY = 0.92;
const UPLOAD_QUALITY = 0.7;

function getUris({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

async function saveJpeg(context: ImageManipulatorContext, compress: number): Promise<LocalImage> {
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
  // The garbage collector does not see the size of the native bitmaps.
  image.release();
  context.release();
  return { uri, width, height };
}

export const nativeImages: ImageService = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return "permission_denied";
    return getUris(await launchCameraAsync({ mediaTypes: ["images"] }));
  },

  async pickFromLibrary(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    return getUris(result);
  },

  async takeInterruptedResult() {
    const result = await getPendingResultAsync();
    return result && "assets" in result ? getUris(result) : [];
  },

  normalize: (uri, maxEdge) =>
    saveJpeg(ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge }), WORKING_QUALITY),

  rotateClockwise: (uri) => saveJpeg(ImageManipulator.manipulate(uri).rotate(90), WORKING_QUALITY),

  crop: (uri, { left, top, width, height }) =>
    saveJpeg(ImageManipulator.manipulate(uri).crop({ originX: left, originY: top, width, height }), UPLOAD_QUALITY),
};
