import { fireEvent, screen } from "@testing-library/react-native";

import type { ApprovalItem, BatchApproval, BudgetUsage } from "@/api/generated/types.gen";
import type { RouteHandler } from "@/testing/fake-api";
import { pressButton } from "@/testing/interactions";
import { buildBudgetUsage, buildHoursUsage, PROJECT_ID } from "@/testing/project-factories";
import { advanceTime, renderScreen } from "@/testing/render";

import { ApprovalQueue } from "../approval-queue";

const OTHER_PROJECT_ID = "01900000-0000-7000-8000-000000000102";

function buildItem(index: number, userName: string, projectId = OTHER_PROJECT_ID): ApprovalItem {
  const id = `01900000-0000-7000-8000-00000000030${index}`;
  return {
    kind: "timesheet",
    id,
    version: 2,
    expense: null,
    timesheet: {
      id,
      userId: id,
      userName,
      userPhotoKey: null,
      weekStart: "2026-01-05",
      state: "submitted",
      version: 2,
      reason: null,
      approverId: null,
      isFollowUp: false,
      submittedAt: "2026-01-12T09:00:00Z",
      totalMinutes: 60,
      billableMinutes: 60,
      personalMinutes: 0,
      projects: [{ projectId, projectName: "Harbor Office", minutes: 60 }],
      days: [{ date: "2026-01-05", minutes: 60 }],
    },
  };
}

const PRIYA = buildItem(1, "Priya", PROJECT_ID);
const LEO = buildItem(2, "Leo");
const JONAS = buildItem(3, "Jonas");

const approveEverything: RouteHandler = ({ body }) => ({
  approvedIds: (body as BatchApproval).items.map(({ id }) => id),
  refusals: [],
});

async function renderQueue(budgets: BudgetUsage[], handlers: Record<string, RouteHandler> = {}) {
  const { api } = await renderScreen(<ApprovalQueue />, {
    handlers: {
      "GET /approvals": () => ({ items: [PRIYA, LEO], nextCursor: null }),
      "GET /approvals/warnings": () => ({ budgets, undecidableCount: 0 }),
      "POST /approvals/approve": approveEverything,
      ...handlers,
    },
  });
  await advanceTime(10);
  return () =>
    api.requests
      .filter(({ route }) => route === "POST /approvals/approve")
      .flatMap(({ body }) => (body as BatchApproval).items.map(({ id }) => id));
}

describe("ApprovalQueue", () => {
  it("shows an hours budget warning on a timesheet", async () => {
    await renderQueue([buildBudgetUsage({ hours: buildHoursUsage() })]);

    expect(screen.getByText("Hours at 95%")).toBeOnTheScreen();
  });

  it("shows no warning on a timesheet for a budget that counts only expenses", async () => {
    await renderQueue([buildBudgetUsage()]);

    expect(screen.getByText("Priya")).toBeOnTheScreen();
    expect(screen.queryByText("Budget at 91%")).toBeNull();
  });

  it("leaves an item with a budget warning out of approving all", async () => {
    const listApprovedIds = await renderQueue([buildBudgetUsage({ hours: buildHoursUsage() })]);

    await pressButton("Approve all unflagged");

    expect(listApprovedIds()).toEqual([LEO.id]);
  });

  it("includes later pages in approving all", async () => {
    const listApprovedIds = await renderQueue([], {
      "GET /approvals": ({ params }) =>
        params.cursor
          ? { items: [JONAS], nextCursor: null }
          : { items: [PRIYA, LEO], nextCursor: "2" },
    });

    await pressButton("Approve all");

    expect(listApprovedIds()).toEqual([PRIYA.id, LEO.id, JONAS.id]);
  });

  it("approves only the selected items", async () => {
    const listApprovedIds = await renderQueue([]);
    await pressButton("Select");
    fireEvent.press(screen.getByRole("checkbox", { name: /Leo/ }));

    await pressButton("Approve 1 item");

    expect(listApprovedIds()).toEqual([LEO.id]);
  });

  it("reports the items that the server skipped", async () => {
    await renderQueue([], {
      "POST /approvals/approve": () => ({
        approvedIds: [PRIYA.id],
        refusals: [{ id: LEO.id, code: "stale_version" }],
      }),
    });

    await pressButton("Approve all");

    expect(await screen.findByText(/^1 approved, 1 skipped\. This item changed/)).toBeOnTheScreen();
  });
});
