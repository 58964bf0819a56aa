export interface NetworkService {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
