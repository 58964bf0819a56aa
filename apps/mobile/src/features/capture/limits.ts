/** The limits of `POST /sources`, checked here too so that a refusal needs no upload. */
export const MAX_FILE_COUNT = 10;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_TEXT_LENGTH = 100_000;

const MIN_RECOGNIZED_LENGTH = 20;

/** Spaces and cell separators do not count: a blurred photo yields scattered marks with many of both. */
export function hasEnoughText(recognizedText: string): boolean {
  return recognizedText.replace(/[\s|]/g, "").length >= MIN_RECOGNIZED_LENGTH;
}
