import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { ShareAdapter } from "../device-types";

export const share: ShareAdapter = {
  async shareFile(file) {
    // Android reads `mimeType`; iOS infers the type from the file's extension.
    await shareAsync(file.uri, { mimeType: file.mimeType, dialogTitle: file.name });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
