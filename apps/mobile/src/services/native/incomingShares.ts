import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
  type SharePayload,
} from "expo-sharing";
import { AppState, Linking } from "react-native";

import type { IncomingShareService, SharedFile } from "../incomingShares";

function isText({ shareType }: SharePayload): boolean {
  return shareType === "text" || shareType === "url";
}

function toSharedFile(payload: ResolvedSharePayload): SharedFile {
  return {
    uri: payload.contentUri ?? payload.value,
    name: payload.originalName ?? "Shared file",
    contentType: payload.contentMimeType ?? payload.mimeType ?? "application/octet-stream",
  };
}

export const nativeIncomingShares: IncomingShareService = {
  async getPending() {
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return null;
    // Resolving a shared URL fetches it, so payloads are resolved only when there is a file.
    const resolvedPayloads = payloads.every(isText) ? [] : await getResolvedSharedPayloadsAsync();
    return {
      texts: payloads.filter(isText).map(({ value }) => value),
      files: resolvedPayloads.filter((payload) => !isText(payload)).map(toSharedFile),
    };
  },

  clearPending: clearSharedPayloads,

  onChange(listener) {
    // A share opens the app by URL. In split screen the app is already active and only the URL arrives.
    const subscriptions = [
      Linking.addEventListener("url", listener),
      AppState.addEventListener("change", (state) => {
        if (state === "active") listener();
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
