import type { Api } from "@bookbag/api";
import { Platform } from "react-native";

import type { PushService } from "../../services/push";

/** Sends this phone's push token to the server, and resolves to it. */
export async function registerDevice(push: PushService, api: Api): Promise<string> {
  const token = await push.getToken();
  await api.registerDevice({ token, platform: Platform.OS === "ios" ? "ios" : "android" });
  return token;
}
