import type { ImageService, LocalImage, Rectangle } from "@bookbag/mobile/src/services/images";
import type { IncomingShare, IncomingShareService } from "@bookbag/mobile/src/services/incomingShares";
import type { Clock } from "@bookbag/mobile/src/services/system";
import type { TextRecognitionService } from "@bookbag/mobile/src/services/textRecognition";

import { buildSampleLines, drawLetterSvg, SAMPLE_LETTER_SIZE } from "../demo/sampleLetter";
import { encodeDataUri } from "./dataUri";
import { createEmitter } from "./emitter";

/** The camera and the library both hold the sample letter. An edit changes the reported size, not the picture. */
export function createFakeImages(clock: Clock) {
  const drawPhoto = () => encodeDataUri(drawLetterSvg(buildSampleLines(clock.now())), "image/svg+xml");
  const { width, height } = SAMPLE_LETTER_SIZE;
  const fake = {
    cameraResult: "photo" as "photo" | "cancelled" | "permission_denied",
    libraryPhotoCount: 2,
    interruptedUris: [] as string[],
    croppedAreas: [] as Rectangle[],
    async takePhoto(): Promise<string[] | "permission_denied"> {
      if (fake.cameraResult === "permission_denied") return fake.cameraResult;
      return fake.cameraResult === "photo" ? [drawPhoto()] : [];
    },
    pickFromLibrary: async (_maxCount: number) => Array.from({ length: fake.libraryPhotoCount }, drawPhoto),
    takeInterruptedResult: async (): Promise<string[]> => fake.interruptedUris.splice(0),
    normalize: async (uri: string, _maxEdge: number): Promise<LocalImage> => ({ uri, width, height }),
    rotateClockwise: async (uri: string): Promise<LocalImage> => ({ uri, width: height, height: width }),
    async crop(uri: string, area: Rectangle): Promise<LocalImage> {
      fake.croppedAreas.push(area);
      return { uri, width: area.width, height: area.height };
    },
  };
  return fake satisfies ImageService;
}

/** Reads `lines` from any image. Set them to something short for a blurred photo. */
export function createFakeTextRecognition(clock: Clock) {
  const fake = {
    lines: buildSampleLines(clock.now()),
    recognizeLines: async () => fake.lines.map((text) => ({ text })),
  };
  return fake satisfies TextRecognitionService;
}

export function createFakeIncomingShares() {
  const changes = createEmitter<void>();
  const fake = {
    pending: null as IncomingShare | null,
    /** Shares content with the app, as another app's share sheet would. */
    receive(share: Partial<IncomingShare>): void {
      fake.pending = { texts: [], files: [], ...share };
      changes.emit();
    },
    getPending: async () => fake.pending,
    clearPending: () => void (fake.pending = null),
    onChange: changes.subscribe,
  };
  return fake satisfies IncomingShareService;
}
