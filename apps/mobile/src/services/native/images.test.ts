import { ImageManipulator } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { nativeImages } from "./images";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-image-picker", () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const savedImage = { uri: "file:///cache/result.jpg", width: 300, height: 400 };

function mockManipulator() {
  const image = { saveAsync: jest.fn().mockResolvedValue(savedImage), release: jest.fn() };
  const context = { crop: jest.fn().mockReturnThis(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { context, image };
}

test("reports a refused camera permission", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  expect(await nativeImages.takePhoto()).toBe("permission_denied");
});

test("returns no photo when the camera is cancelled", async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeImages.takePhoto()).toEqual([]);
});

test("returns the library's photos in the order chosen", async () => {
  const assets = ["file:///2.heic", "file:///1.heic"].map((uri) => ({ uri, width: 1, height: 1 }));
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await nativeImages.pickFromLibrary(4)).toEqual(["file:///2.heic", "file:///1.heic"]);
});

test.each([
  { result: null, expected: [] },
  { result: { code: "ERR_FAILED", message: "The camera failed" }, expected: [] },
  { result: { canceled: false as const, assets: [savedImage] }, expected: [savedImage.uri] },
])("reads an interrupted result of $result", async ({ result, expected }) => {
  jest.mocked(getPendingResultAsync).mockResolvedValue(result);

  expect(await nativeImages.takeInterruptedResult()).toEqual(expected);
});

test("limits the size of a photo while decoding it", async () => {
  mockManipulator();

  await nativeImages.normalize("file:///photo.heic", 2400);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///photo.heic", { maxWidth: 2400, maxHeight: 2400 });
});

test("crops to a JPEG", async () => {
  const { context, image } = mockManipulator();

  const result = await nativeImages.crop("file:///photo.jpg", { left: 10, top: 20, width: 300, height: 400 });

  expect(context.crop).toHaveBeenCalledWith({ originX: 10, originY: 20, width: 300, height: 400 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect(result).toEqual(savedImage);
});
