import { showToast } from "@bookbag/ui";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { importShare } from "./importShare";

/** Opens whatever another app has shared, including a share that arrived before sign-in. */
export function useIncomingShares(): void {
  const services = useServices();
  const navigation = useNavigation();
  const { mutate: importPendingShare } = useMutation({
    // One share raises several change events. Run in order, the later ones find nothing pending.
    scope: { id: "incoming-share" },
    mutationFn: async () => {
      const share = await services.incomingShares.getPending();
      if (!share) return;
      const { screens, problem } = await importShare(services, share);
      services.incomingShares.clearPending();
      screens.forEach((screen) => navigation.navigate(screen));
      if (problem) showToast({ message: problem, isError: true });
    },
    onError: (error) => {
      services.incomingShares.clearPending();
      reportError(services.crashReporting, error);
      showToast({ message: "Bookbag couldn’t open what you shared. Please share it again.", isError: true });
    },
  });

  useEffect(() => {
    importPendingShare();
    return services.incomingShares.onChange(() => importPendingShare());
  }, [services, importPendingShare]);
}
