export interface BackgroundRefreshService {
  /** Asks the system to run the background task periodically while the app is closed. */
  register(): Promise<void>;
  unregister(): Promise<void>;
}
