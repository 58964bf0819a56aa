import { Button, EmptyState, Screen } from "@bookbag/ui";
import { useEffect, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";

import { useServices } from "../services/context";
import { clearCache } from "../sync/syncSession";
import { reportError } from "./reportError";

export function AppErrorBoundary({ children }: { children: ReactNode }) {
  const { crashReporting } = useServices();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => reportError(crashReporting, error)}>
      {children}
    </ErrorBoundary>
  );
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { hideSplashScreen, storage } = useServices();
  useEffect(() => hideSplashScreen(), [hideSplashScreen]);
  // Cached data that broke a screen would break it again. Queued edits are stored apart, and stay.
  const restartApp = () => void clearCache(storage).finally(resetErrorBoundary);
  return (
    <Screen>
      <EmptyState
        icon="alert"
        tone="danger"
        title="Something went wrong"
        message="Sorry. Your plan and letters are safe."
      >
        <Button label="Back to Bookbag" onPress={restartApp} />
      </EmptyState>
    </Screen>
  );
}
