export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ImageService {
  /** Resolves to the photo's URI, or to none when the user cancels. */
  takePhoto(): Promise<string[] | "permission_denied">;
  /** Uses the system picker, which needs no permission. Resolves to URIs in the order chosen. */
  pickFromLibrary(maxCount: number): Promise<string[]>;
  /** Resolves, once, to the URIs from a camera or picker that outlived the app. Only Android has any. */
  takeInterruptedResult(): Promise<string[]>;
  /** Decodes any format that the phone can read into an upright JPEG of at most `maxEdge` pixels. */
  normalize(uri: string, maxEdge: number): Promise<LocalImage>;
  rotateClockwise(uri: string): Promise<LocalImage>;
  /** `area` is in pixels. */
  crop(uri: string, area: Rectangle): Promise<LocalImage>;
}
