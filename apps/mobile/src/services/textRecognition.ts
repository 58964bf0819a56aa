import type { Rectangle } from "./images";

export interface RecognizedLine {
  text: string;
  frame?: Rectangle;
}

export interface TextRecognitionService {
  /** Resolves to the image's lines in block order, which is not row order in a table. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
