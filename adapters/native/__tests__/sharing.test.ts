import { setStringAsync } from "expo-clipboard";
import { composeAsync, MailComposerStatus } from "expo-mail-composer";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

import { clipboard } from "../clipboard";
import { mail } from "../mail";
import { share } from "../share";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-mail-composer");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const PDF_FILE = { uri: "file:///report.pdf", name: "report.pdf", mimeType: "application/pdf" };
const DRAFT = { recipients: ["a@example.com"], subject: "S", body: "B", attachments: [PDF_FILE] };

test("a shared file carries its MIME type", async () => {
  await share.shareFile(PDF_FILE);

  expect(shareAsync).toHaveBeenCalledWith(
    "file:///report.pdf",
    expect.objectContaining({ mimeType: "application/pdf" }),
  );
});

test("shared text opens the share sheet", async () => {
  jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });

  await share.shareText("Join us");

  expect(Share.share).toHaveBeenCalledWith({ message: "Join us" });
});

test("copied text reaches the clipboard", async () => {
  await clipboard.copyText("ABCD-EFGH");

  expect(setStringAsync).toHaveBeenCalledWith("ABCD-EFGH");
});

test("mail attachments are passed as URIs", async () => {
  jest.mocked(composeAsync).mockResolvedValue({ status: MailComposerStatus.SENT });

  await mail.composeMail(DRAFT);

  expect(composeAsync).toHaveBeenCalledWith({ ...DRAFT, attachments: ["file:///report.pdf"] });
});

test.each([
  [MailComposerStatus.SENT, "sent"],
  [MailComposerStatus.CANCELLED, "notSent"],
])("the mail status %s is trusted on iOS only", async (status, expectedOnIos) => {
  jest.mocked(composeAsync).mockResolvedValue({ status });

  expect(await mail.composeMail(DRAFT)).toBe(Platform.OS === "ios" ? expectedOnIos : "unknown");
});
