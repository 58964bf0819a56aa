import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { reportError } from "../../errors/reportError";
import { useServices } from "../../services/context";
import { addPages } from "./pages";

/** Resumes Snap letter when the system killed the app to free memory for the camera. */
export function useInterruptedPhotos(): void {
  const services = useServices();
  const navigation = useNavigation();
  useEffect(() => {
    async function resumeLetter(): Promise<void> {
      const imageUris = await services.images.takeInterruptedResult();
      if (imageUris.length === 0) return;
      await addPages(services, imageUris);
      navigation.navigate("SnapLetter");
    }
    resumeLetter().catch((error: unknown) => reportError(services.crashReporting, error));
  }, [services, navigation]);
}
