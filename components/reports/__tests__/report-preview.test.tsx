import { fireEvent, screen } from "@testing-library/react-native";

import { DEFAULT_REPORT_OPTIONS } from "@/libs/report-options";
import { buildCurrentUser } from "@/testing/account-factories";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { createRefusal } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { renderScreen } from "@/testing/render";
import { buildReport, buildTimeRow, REPORT_PROJECT_ID } from "@/testing/report-factory";

import { ReportPreview } from "../report-preview";

const EMAIL_ROUTE = `POST /projects/${REPORT_PROJECT_ID}/report-emails`;
const RECORD_ROUTE = `POST /projects/${REPORT_PROJECT_ID}/deliveries`;
const PDF = { uri: "file:///cache/report.pdf", name: "report.pdf", mimeType: "application/pdf" };
const BRANDING = {
  font: "inter",
  headerText: "",
  footerText: "",
  primaryColor: "#0F766E",
  logoKey: null,
};

async function renderPreview(actions: ("view" | "add")[] = ["view", "add"]) {
  const adapters = createFakeAdapters();
  jest
    .mocked(adapters.print.createPdf)
    .mockImplementation(() => adapters.files.writeTemporaryFile(PDF.name, PDF.mimeType, "%PDF-"));
  const { api } = await renderScreen(<ReportPreview options={DEFAULT_REPORT_OPTIONS} />, {
    adapters,
    currentUser: buildCurrentUser({ permissions: [{ entity: "report", actions }] }),
    handlers: {
      "GET /reports": () => buildReport([buildTimeRow()]),
      "GET /branding": () => BRANDING,
      "POST /receipts": ({ body }) => ({ key: body.get("key") }),
    },
  });
  await screen.findByRole("button", { name: "Share" });
  const listBodies = (route: string) =>
    api.requests.filter((request) => request.route === route).map(({ body }) => body);
  return { adapters, api, listBodies };
}

test("Print hands the PDF to the print dialog", async () => {
  const { adapters } = await renderPreview();

  await pressButton("Print");

  expect(adapters.print.printPdf).toHaveBeenCalledWith(PDF);
});

test("Share hands the PDF to the share sheet", async () => {
  const { adapters } = await renderPreview();

  await pressButton("Share");

  expect(adapters.share.shareFile).toHaveBeenCalledWith(PDF);
});

test("a failure to create the PDF is shown", async () => {
  const { adapters } = await renderPreview();
  jest.mocked(adapters.print.createPdf).mockRejectedValue(new Error("Out of memory"));

  await pressButton("Share");

  expect(await screen.findByText(/The PDF couldn't be created/)).toBeOnTheScreen();
});

test("a user who may only view reports emails from the mail app", async () => {
  const { adapters } = await renderPreview(["view"]);

  await pressButton("Email");

  expect(adapters.mail.composeMail).toHaveBeenCalledWith(
    expect.objectContaining({ recipients: ["accounts@meridian.example"], attachments: [PDF] }),
  );
});

test("without a mail account, Email opens the share sheet", async () => {
  const { adapters } = await renderPreview(["view"]);
  jest.mocked(adapters.mail.isAvailable).mockResolvedValue(false);

  await pressButton("Email");

  expect(adapters.share.shareFile).toHaveBeenCalledWith(PDF);
});

test.each([
  ["sent", 1],
  ["notSent", 0],
] as const)("a mail app result of %s records %i deliveries", async (result, expectedCount) => {
  const { adapters, listBodies } = await renderPreview();
  jest.mocked(adapters.mail.composeMail).mockResolvedValue(result);

  await pressButton("Email");
  await pressButton("Use my mail app instead");

  expect(listBodies(RECORD_ROUTE)).toHaveLength(expectedCount);
});

describe("when the server refuses the email", () => {
  async function sendRefusedEmail() {
    const preview = await renderPreview();
    preview.api.handlers[EMAIL_ROUTE] = () => {
      throw createRefusal(429, "rate_limited");
    };
    await pressButton("Email");
    fireEvent.changeText(screen.getByLabelText("Message"), "As discussed.");
    await pressButton("Send");
    return preview;
  }

  test("the reason is shown and the message is kept", async () => {
    await sendRefusedEmail();

    expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("As discussed.")).toBeOnTheScreen();
  });

  test("sending again uses the same id", async () => {
    const { listBodies } = await sendRefusedEmail();

    await pressButton("Send");

    const [firstBody, secondBody] = listBodies(EMAIL_ROUTE);
    expect(secondBody.id).toBe(firstBody.id);
  });
});
