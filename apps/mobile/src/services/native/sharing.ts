import { getStringAsync, setStringAsync } from "expo-clipboard";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { SharingService } from "../system";

export const nativeSharing: SharingService = {
  async copyText(text) {
    await setStringAsync(text);
  },

  readCopiedText: () => getStringAsync(),
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile({ name, mimeType, content }) {
    // Android's receiving app reads the file after the sheet closes, so it stays until the system clears the cache.
    const file = new File(Paths.cache, name);
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
