/** The part of AsyncStorage that the app uses. */
export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Storage that the system encrypts, for credentials. */
export type SecureStorageService = Omit<StorageService, "getAllKeys">;
