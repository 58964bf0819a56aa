export interface SharedFile {
  uri: string;
  name: string;
  contentType: string;
}

export interface IncomingShare {
  texts: string[];
  files: SharedFile[];
}

export interface IncomingShareService {
  /** Resolves to what another app has shared with this one, or to null. */
  getPending(): Promise<IncomingShare | null>;
  /** Forgets the pending share and deletes its files. */
  clearPending(): void;
  /** Reports that a share may be pending. Returns the unsubscribe function. */
  onChange(listener: () => void): () => void;
}
