import type { DialogAdapter } from "@/adapters/control-types";
import type { BiometricsAdapter, MailAdapter, ShareAdapter } from "@/adapters/device-types";

import { readPreviewSetting, recordPreviewCall } from "../preview-bridge";
import { showDialog } from "./dialog";

export const dialog: DialogAdapter = {
  requestConfirmation: ({ title, message, confirmLabel, cancelLabel = "Cancel", isDestructive }) =>
    showDialog(title, message, [
      { label: confirmLabel, value: true, isDestructive },
      { label: cancelLabel, value: false },
    ]),
};

export const biometrics: BiometricsAdapter = {
  getEnrolledKind: async () =>
    readPreviewSetting("biometrics") === "notEnrolled" ? null : "faceId",
  authenticate: (promptMessage) =>
    showDialog("Face ID", promptMessage, [
      { label: "Matching face", value: "success" },
      { label: "Other face", value: "failed" },
      { label: "Cancel", value: "cancelled" },
    ]),
};

export const share: ShareAdapter = {
  async shareFile(file) {
    recordPreviewCall("shareFile", file);
    Object.assign(document.createElement("a"), { href: file.uri, download: file.name }).click();
  },
  async shareText(text) {
    recordPreviewCall("shareText", text);
    await showDialog("Share", text, [{ label: "Done", value: null }]);
  },
};

export const mail: MailAdapter = {
  isAvailable: async () => true,
  composeMail(draft) {
    recordPreviewCall("composeMail", draft);
    return showDialog(draft.subject, `To: ${draft.recipients.join(", ")}\n\n${draft.body}`, [
      { label: "Send", value: "sent" },
      { label: "Cancel", value: "notSent" },
    ]);
  },
};
