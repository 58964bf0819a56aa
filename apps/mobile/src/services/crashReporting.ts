export interface CrashReportingService {
  /** `error` leaves the phone as it is. Call `reportError`, which removes personal content first. */
  recordError(error: Error): void;
}
