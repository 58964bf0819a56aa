import { useEffect } from "react";

import { reportError } from "../errors/reportError";
import { useServices } from "../services/context";

/** Schedules `refreshInBackground`. It stays scheduled until the member signs out. */
export function useBackgroundRefresh(): void {
  const { backgroundRefresh, crashReporting } = useServices();
  useEffect(() => {
    backgroundRefresh.register().catch((error: unknown) => reportError(crashReporting, error));
  }, [backgroundRefresh, crashReporting]);
}
