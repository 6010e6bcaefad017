import { fireEvent, screen } from "@testing-library/react-native";

import { buildCurrentUser } from "@/testing/account-factories";
import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";
import { buildReport, buildTimeRow, REPORT_PROJECT_ID } from "@/testing/report-factory";

import { ReportBuilder } from "../report-builder";

const MARK_ROUTE = `POST /projects/${REPORT_PROJECT_ID}/mark-invoiced`;

async function renderBuilder(
  actions: ("view" | "update")[],
  report = buildReport([buildTimeRow()]),
) {
  const adapters = createFakeAdapters();
  jest.mocked(adapters.dialog.requestConfirmation).mockResolvedValue(true);
  const { api } = await renderScreen(
    <ReportBuilder initialProjectId={REPORT_PROJECT_ID} backLabel="Project" />,
    {
      adapters,
      currentUser: buildCurrentUser({ permissions: [{ entity: "report", actions }] }),
      handlers: { "GET /reports": () => report, [MARK_ROUTE]: () => report.invoiceStatus },
    },
  );
  await screen.findByText("Not invoiced");
  return (route: string) => api.requests.findLast((request) => request.route === route);
}

test("marking as invoiced sends the total that is on screen", async () => {
  const findLastRequest = await renderBuilder(["view", "update"]);

  await pressButton("Mark as invoiced");

  expect(findLastRequest(MARK_ROUTE)?.body).toMatchObject({
    expectedEntryCount: 1,
    expectedAmount: "120.00",
  });
});

test("a user who may only view reports cannot mark entries", async () => {
  await renderBuilder(["view"]);

  expect(screen.queryByRole("button", { name: "Mark as invoiced" })).toBeNull();
});

test("All time leaves the period open", async () => {
  const findLastRequest = await renderBuilder(["view"]);

  fireEvent.press(screen.getByRole("radio", { name: "All time" }));
  await advanceTime(0);

  expect(findLastRequest("GET /reports")?.params).toMatchObject({ startDate: null, endDate: null });
});

test("a report over the row limit explains why entries are not listed", async () => {
  await renderBuilder(["view"], buildReport([buildTimeRow()], { entryCount: 5001 }));

  expect(screen.getByText(/Up to 5,000 entries/)).toBeOnTheScreen();
});
