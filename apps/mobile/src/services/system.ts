export interface Clock {
  now(): Date;
}

export interface LinkService {
  /** Reports each URL that opens the app, including the one that launched it. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  content: string;
}

export interface SharingService {
  copyText(text: string): Promise<void>;
  /** Resolves to an empty string when the clipboard holds no text. */
  readCopiedText(): Promise<string>;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
  /** Opens the system's share sheet. */
  shareFile(file: TextFile): Promise<void>;
}
