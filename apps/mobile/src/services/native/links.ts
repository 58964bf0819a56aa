import { addEventListener, getLinkingURL } from "expo-linking";

import type { LinkService } from "../system";

export const nativeLinks: LinkService = {
  subscribe(listener) {
    const launchUrl = getLinkingURL();
    if (launchUrl) listener(launchUrl);
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
