/** App-private storage. Paths are relative, because iOS moves the app's container on each update. */
export interface FileService {
  /** Returns null when there is no file at `path`. */
  getUri(path: string): string | null;
  getByteCount(path: string): number;
  /** Resolves to null when there is no file at `path`. */
  readText(path: string): Promise<string | null>;
  write(path: string, content: string | Uint8Array): Promise<void>;
  copyFrom(sourceUri: string, path: string): Promise<void>;
  /** Deletes the directory at `path` with its contents, if it exists. */
  deleteDirectory(path: string): void;
  /** Opens the file in the system's document viewer. */
  preview(path: string, contentType: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, file: StoredFile): void;
}

export interface StoredFile {
  path: string;
  name: string;
  contentType: string;
}
