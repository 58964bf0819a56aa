import { getCrashlytics, recordError } from "@react-native-firebase/crashlytics";

import { redactError } from "../../errors/reportError";
import type { CrashReportingService } from "../crashReporting";

/** For a build without Firebase's service files. */
export const disabledCrashReporting: CrashReportingService = { recordError: () => undefined };

export function createCrashlyticsReporting(): CrashReportingService {
  // This installs a global handler that uploads each uncaught error with its message.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  return { recordError: (error) => recordError(crashlytics, error) };
}
