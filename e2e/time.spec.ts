import type { Page } from "@playwright/test";

import type { Task, TimeEntryPage } from "@/api/generated/types.gen";

import {
  answerDialog,
  expect,
  openTab,
  setOffline,
  signIn,
  test,
  type Account,
  type TestOrganization,
} from "./support";
import { getVisibleText, goOffline } from "./support/drafts";

const WEDNESDAY = "2026-03-04";

interface Team {
  member: Account;
  projectId: string;
}

/** A Member with one billable task, "Lighting plan". */
async function createTeam(organization: TestOrganization): Promise<Team> {
  const member = await organization.createMember("Member", "Ben Carter");
  const { id: projectId } = await organization.createProject();
  const task = { projectId, title: "Lighting plan", assigneeId: member.userId, billable: true };
  await organization.administrator.api.post<Task>("/tasks", task);
  return { member, projectId };
}

async function signInAt(page: Page, account: Account, instant: string): Promise<void> {
  await page.clock.setSystemTime(instant);
  await signIn(page, account);
}

/** Home can show the same timer button twice: on the headline card and on the task. */
async function pressLastButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).last().click();
}

async function startTimer(page: Page): Promise<void> {
  await pressLastButton(page, "Start timer, Lighting plan");
  await expect(page.getByRole("timer")).toBeVisible();
}

async function runTimer(page: Page, startInstant: string, stopInstant: string): Promise<void> {
  await page.clock.setSystemTime(startInstant);
  await startTimer(page);
  await page.clock.setSystemTime(stopInstant);
  await pressLastButton(page, "Stop timer, Lighting plan");
}

async function expectStoredDays(account: Account, expected: [string, number][]): Promise<void> {
  const listDays = async () => {
    const { items } = await account.api.get<TimeEntryPage>("/time-entries");
    return items.map(({ date, minutes }) => [date, minutes]).sort();
  };
  await expect.poll(listDays).toEqual(expected);
}

test("acceptance check 6: an entry of 1500 minutes shows a validation error", async ({
  page,
  organization,
}) => {
  const { member } = await createTeam(organization);
  await signIn(page, member);

  await pressLastButton(page, "Add time");
  await page.getByRole("textbox", { name: "Duration" }).fill("1500");
  await pressLastButton(page, "Save");

  await expect(getVisibleText(page, "Enter between 1 minute and 24 hours.")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Duration" })).toHaveValue("1500");
  await expectStoredDays(member, []);
});

test("timed work is submitted, denied, edited, resubmitted and approved", async ({
  page,
  secondPage,
  organization,
}) => {
  const { member } = await createTeam(organization);
  await signInAt(page, member, `${WEDNESDAY}T09:00:00Z`);
  await signIn(secondPage, organization.administrator);

  await test.step("one tap starts the timer and one stops it", async () => {
    await runTimer(page, `${WEDNESDAY}T09:00:00Z`, `${WEDNESDAY}T11:00:00Z`);
    await expect(page.getByRole("button", { name: "Today 2h, this week 2h" })).toBeVisible();
  });

  await test.step("three taps submit the week", async () => {
    await openTab(page, "Time");
    await pressLastButton(page, "Submit week");
    await answerDialog(page, "Submit");
    await expect(page.getByRole("button", { name: "Withdraw" })).toBeVisible();
  });

  await test.step("the approver denies it", async () => {
    await pressLastButton(secondPage, /1 waiting for your approval/);
    await pressLastButton(secondPage, /^Deny Ben Carter/);
    await secondPage.getByRole("textbox", { name: "Reason" }).fill("That was 90 minutes");
    await pressLastButton(secondPage, "Deny");
    await expect(getVisibleText(page, "Denied: “That was 90 minutes”")).toBeVisible();
  });

  await test.step("the owner edits and resubmits it", async () => {
    await pressLastButton(page, /^Lighting plan/);
    await page.getByRole("textbox", { name: "Duration" }).fill("1:30");
    await pressLastButton(page, "Save");
    await pressLastButton(page, "Resubmit week");
    await answerDialog(page, "Submit");
  });

  await test.step("the approver approves it", async () => {
    await pressLastButton(secondPage, "Approve Ben Carter, 1h 30m");
    await expect(page.getByRole("button", { name: /^Timesheet.*1h 30m.*Approved/ })).toBeVisible();
  });
});

test("a late entry is submitted as a follow-up timesheet", async ({ page, organization }) => {
  const { member, projectId } = await createTeam(organization);
  await member.api.post("/time-entries", { projectId, date: WEDNESDAY, minutes: 60 });
  await member.api.post("/timesheets/submit", { weekStart: "2026-03-02" });
  await signInAt(page, member, `${WEDNESDAY}T09:00:00Z`);

  await pressLastButton(page, "Add time");
  await page.getByRole("textbox", { name: "Duration" }).fill("45");
  await pressLastButton(page, "Save");
  await openTab(page, "Time");
  await pressLastButton(page, "Submit follow-up");
  await answerDialog(page, "Submit");

  await expect(
    page.getByRole("button", { name: /^Follow-up timesheet.*45m.*Submitted/ }),
  ).toBeVisible();
});

test("a timer survives an offline restart, and its entry syncs later", async ({
  page,
  organization,
}) => {
  const { member } = await createTeam(organization);
  await signInAt(page, member, `${WEDNESDAY}T09:00:00Z`);
  await startTimer(page);
  await goOffline(page);
  await page.reload();

  await page.clock.setSystemTime(`${WEDNESDAY}T09:45:00Z`);
  await pressLastButton(page, "Stop timer, Lighting plan");
  await expect(page.getByRole("button", { name: "Today 45m, this week 45m" })).toBeVisible();
  await setOffline(page, false);

  await expectStoredDays(member, [[WEDNESDAY, 45]]);
});

test("a timer from 23:00 to 01:00 is 60 + 60 minutes on Home, the week and a report", async ({
  page,
  organization,
}) => {
  const { member } = await createTeam(organization);
  await signInAt(page, member, "2026-03-03T22:00:00Z");

  await runTimer(page, "2026-03-03T23:00:00Z", "2026-03-04T01:00:00Z");

  await expect(page.getByRole("button", { name: "Today 1h, this week 2h" })).toBeVisible();
  await openTab(page, "Time");
  await expect(page.getByRole("button", { name: /^Tuesday, Mar 3, 1h\./ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Wednesday, Mar 4, 1h\./ })).toBeVisible();
  await pressLastButton(page, "Submit week");
  await answerDialog(page, "Submit");
  await expect(getVisibleText(page, "Week submitted")).toBeVisible();
  for (const date of ["2026-03-03", "2026-03-04"]) {
    const reportPath = `/reports?type=time&includeSubmitted=true&startDate=${date}&endDate=${date}`;
    expect(await organization.administrator.api.get(reportPath)).toMatchObject({
      totalMinutes: 60,
    });
  }
});

test("a timer from Sunday 23:50 to Monday 00:10 is 10 minutes in each week", async ({
  page,
  organization,
}) => {
  const { member } = await createTeam(organization);
  await signInAt(page, member, "2026-03-08T23:00:00Z");

  await runTimer(page, "2026-03-08T23:50:00Z", "2026-03-09T00:10:00Z");

  await expect(page.getByRole("button", { name: "Today 10m, this week 10m" })).toBeVisible();
  await openTab(page, "Time");
  await pressLastButton(page, "Previous week");
  await expect(getVisibleText(page, "Mar 2 – 8")).toBeVisible();
  await expect(getVisibleText(page, "10m · 10m billable")).toBeVisible();
});

test.describe("in Helsinki", () => {
  test.use({ timezoneId: "Europe/Helsinki" });

  test("a timer from 03:05 to 06:00 while the clocks go back is 235 minutes", async ({
    page,
    organization,
  }) => {
    const { member } = await createTeam(organization);
    await signInAt(page, member, "2025-10-26T02:00:00+03:00");

    await runTimer(page, "2025-10-26T03:05:00+03:00", "2025-10-26T06:00:00+02:00");

    await expectStoredDays(member, [["2025-10-26", 235]]);
  });
});

test("a timer that would pass 24 hours in a day is corrected before it is saved", async ({
  page,
  organization,
}) => {
  const { member, projectId } = await createTeam(organization);
  await member.api.post("/time-entries", { projectId, date: WEDNESDAY, minutes: 1400 });
  await signInAt(page, member, `${WEDNESDAY}T08:00:00Z`);
  await runTimer(page, `${WEDNESDAY}T09:00:00Z`, `${WEDNESDAY}T10:00:00Z`);

  await page.getByRole("textbox", { name: "Wednesday, Mar 4" }).fill("40");
  await pressLastButton(page, "Save");

  await expectStoredDays(member, [
    [WEDNESDAY, 1400],
    [WEDNESDAY, 40],
  ]);
});

test("an edited timer is discarded with one confirmation", async ({ page, organization }) => {
  const { member } = await createTeam(organization);
  await signIn(page, member);
  await startTimer(page);
  await page
    .getByRole("button", { name: /^Lighting plan/ })
    .first()
    .click();
  await page.getByRole("textbox", { name: "Note" }).fill("Started by mistake");

  await pressLastButton(page, "Discard timer");
  await answerDialog(page, "Discard");

  await expect(page.getByRole("button", { name: "Start timer, Lighting plan" })).toBeVisible();
  await expectStoredDays(member, []);
});

test("an entry that the server refuses is corrected from Needs attention", async ({
  page,
  organization,
}) => {
  const { member, projectId } = await createTeam(organization);
  await signInAt(page, member, `${WEDNESDAY}T09:00:00Z`);
  await pressLastButton(page, "Add time");
  await page.getByRole("textbox", { name: "Duration" }).fill("2h");
  await setOffline(page, true);
  await pressLastButton(page, "Save");
  await member.api.post("/time-entries", { projectId, date: WEDNESDAY, minutes: 1400 });
  await setOffline(page, false);

  await pressLastButton(page, "Review");
  await pressLastButton(page, /^Edit/);
  await page.getByRole("textbox", { name: "Duration" }).fill("30");
  await pressLastButton(page, "Save");

  await expectStoredDays(member, [
    [WEDNESDAY, 1400],
    [WEDNESDAY, 30],
  ]);
});
