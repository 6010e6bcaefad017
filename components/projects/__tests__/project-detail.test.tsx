import { fireEvent, screen } from "@testing-library/react-native";

import type { CurrentUser, ProjectSummary } from "@/api/generated/types.gen";
import { buildCurrentUser } from "@/testing/account-factories";
import { pressButton } from "@/testing/interactions";
import {
  buildBudgetUsage,
  buildMoneyUsage,
  buildProject,
  buildProjectSummary,
  PROJECT_ID,
} from "@/testing/project-factories";
import { advanceTime, renderScreen } from "@/testing/render";

import { ProjectDetail } from "../project-detail";

async function renderDetail(summary: ProjectSummary, currentUser?: CurrentUser): Promise<void> {
  await renderScreen(<ProjectDetail projectId={PROJECT_ID} />, {
    currentUser,
    handlers: {
      [`GET /projects/${PROJECT_ID}`]: () => buildProject(),
      [`GET /projects/${PROJECT_ID}/summary`]: () => summary,
    },
  });
  await advanceTime(10);
}

describe("ProjectDetail", () => {
  it("warns at 91% of the budget", async () => {
    await renderDetail(buildProjectSummary());

    expect(screen.getByText("91% of the budget is used.")).toBeOnTheScreen();
  });

  it("splits the spent amount into approved and submitted", async () => {
    await renderDetail(buildProjectSummary());

    expect(screen.getByText("$850 approved · $60 submitted")).toBeOnTheScreen();
  });

  it("explains why the spent amount is hidden", async () => {
    const money = buildMoneyUsage({ includesTime: true, usedPercent: null, spending: null });
    const hiddenAmounts = { spentAmount: null, approvedAmount: null, submittedAmount: null };

    await renderDetail(
      buildProjectSummary({ ...hiddenAmounts, budgetUsage: buildBudgetUsage({ money }) }),
    );

    expect(screen.getByText(/The budget also counts billable time/)).toBeOnTheScreen();
  });

  it.each([
    [false, 1],
    [true, 0],
  ])("with hasEntries %s offers Delete %i times", async (hasEntries, expectedCount) => {
    await renderDetail(buildProjectSummary({ hasEntries }));

    await pressButton("Project actions");

    expect(screen.queryAllByText("Delete")).toHaveLength(expectedCount);
  });

  it("shows a restored project before the refetch arrives", async () => {
    const getProject = jest
      .fn()
      .mockReturnValueOnce(buildProject({ status: "archived" }))
      .mockReturnValue(new Promise(() => {}));
    await renderScreen(<ProjectDetail projectId={PROJECT_ID} />, {
      handlers: {
        [`GET /projects/${PROJECT_ID}`]: getProject,
        [`POST /projects/${PROJECT_ID}/restore`]: () => buildProject(),
      },
    });
    await screen.findByText(/This project is archived/);

    await pressButton("Project actions");
    fireEvent.press(screen.getByText("Restore"));
    await advanceTime(100);

    expect(screen.queryByText(/This project is archived/)).toBeNull();
  });

  it("has no menu for someone who can only view projects", async () => {
    const permissions: CurrentUser["permissions"] = [{ entity: "project", actions: ["view"] }];

    await renderDetail(buildProjectSummary(), buildCurrentUser({ permissions }));

    expect(screen.getByText("Harbor Office")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Project actions" })).toBeNull();
  });
});
