import { composeAsync, isAvailableAsync, MailComposerStatus } from "expo-mail-composer";
import { Platform } from "react-native";

import type { MailAdapter } from "../device-types";

export const mail: MailAdapter = {
  isAvailable: isAvailableAsync,

  async composeMail({ attachments, ...draft }) {
    const { status } = await composeAsync({
      ...draft,
      attachments: attachments.map((file) => file.uri),
    });
    // Android reports SENT whatever the user did.
    if (Platform.OS === "android" || status === MailComposerStatus.UNDETERMINED) return "unknown";
    return status === MailComposerStatus.SENT ? "sent" : "notSent";
  },
};
