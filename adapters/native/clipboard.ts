import { setStringAsync } from "expo-clipboard";

import type { ClipboardAdapter } from "../device-types";

export const clipboard: ClipboardAdapter = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
