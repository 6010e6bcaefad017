import type { Page } from "@playwright/test";

import type { TimeEntryPage, Timesheet, TimesheetPage } from "@/api/generated/types.gen";
import { getWeekStart } from "@/libs/calendar";

import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";
import { pickOption } from "../support/controls";
import { createLongNamedWork } from "./long-names";

const HOUR_MS = 3_600_000;

async function pressFirstButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).first().click();
}

test("week and timer", async ({ page }) => {
  await page.clock.install();
  await signIn(page, await getDemoAccount("Maya"), "/time");
  await captureScreen(page, "time/week");

  await pressFirstButton(page, /^Start timer/);
  await expect(page.getByRole("timer")).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 1.2 * HOUR_MS);
  await captureScreen(page, "time/week-timer-running");

  await page.getByRole("timer").click();
  await captureScreen(page, "time/timer-form");
  await pressFirstButton(page, "Cancel");

  await pressFirstButton(page, "Previous week");
  await captureScreen(page, "time/week-approved");

  await page.clock.setSystemTime(Date.now() + 26 * HOUR_MS);
  await pressFirstButton(page, /^Stop timer/);
  await captureScreen(page, "time/timer-review");
});

test("denied and submitted weeks", async ({ page, secondPage }) => {
  await signIn(page, await getDemoAccount("Leo"));
  await pressFirstButton(page, /^Timesheet denied/);
  await captureScreen(page, "time/week-denied");

  await signIn(secondPage, await getDemoAccount("Priya"), "/time");
  await pressFirstButton(secondPage, "Previous week");
  await captureScreen(secondPage, "time/week-submitted");
});

test("time form", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));
  await pressFirstButton(page, "Add time");
  await page.getByRole("textbox", { name: "Duration" }).fill("1:30");
  await captureScreen(page, "time/form");

  await page.getByRole("textbox", { name: "Duration" }).fill("1500");
  await page.getByRole("tab", { name: "Personal" }).click();
  await pressFirstButton(page, "Save");
  await captureScreen(page, "time/form-invalid");

  await page.goto("/time-form");
  await page.getByRole("tab", { name: "Timer" }).click();
  await captureScreen(page, "time/form-timer");
});

test("entries, timesheet and team week", async ({ page }) => {
  const maya = await getDemoAccount("Maya");
  const [timesheet] = (await maya.api.get<TimesheetPage>("/timesheets?state=submitted")).items;
  const [entry] = (await maya.api.get<TimeEntryPage>("/time-entries?state=approved&billable=true"))
    .items;

  await signIn(page, maya, "/time-entries");
  await captureScreen(page, "time/entries");
  await page.goto(`/time-entries/${entry!.id}`);
  await captureScreen(page, "time/entry");
  await page.goto(`/timesheets/${timesheet!.id}`);
  await captureScreen(page, "time/timesheet");
  await page.goto("/team-week");
  await captureScreen(page, "time/team-week");
  await pressFirstButton(page, "Previous week");
  await captureScreen(page, "time/team-week-previous");
});

test("no time", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/time");
  await captureScreen(page, "time/week-empty");
  await page.goto("/time-entries");
  await captureScreen(page, "time/entries-empty");
  await page.goto("/time-form");
  await captureScreen(page, "time/form-no-project");
  await page.goto("/timer-form");
  await captureScreen(page, "time/timer-form-empty");
});

test("week of a viewer", async ({ page }) => {
  await signIn(page, await getDemoAccount("Ruth"), "/time");
  await captureScreen(page, "time/week-viewer");
});

test("entry filters", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/time-entries");
  await page.getByRole("radio", { name: "Custom" }).click();
  await captureScreen(page, "time/custom-range");
  await page.goto("/time-entries?startDate=2001-01-01&endDate=2001-01-31");
  await pickOption(page, "Status", "Denied");
  await captureScreen(page, "time/entries-no-results");
});

test("time with long names", async ({ page, secondPage, organization }) => {
  const { owner, entry } = await createLongNamedWork(organization);
  const { administrator } = organization;
  await signIn(page, owner, "/time");
  await captureScreen(page, "time/week-long");
  await page.goto(`/time-form?id=${entry.id}`);
  await captureScreen(page, "time/form-long");
  await signIn(secondPage, administrator, "/team-week");
  await captureScreen(secondPage, "time/team-week-long");

  const weekStart = getWeekStart(entry.date, 1);
  const timesheet = await owner.api.post<Timesheet>("/timesheets/submit", { weekStart });
  await secondPage.goto("/time-entries");
  await captureScreen(secondPage, "time/entries-long");
  await secondPage.goto(`/time-entries/${entry.id}`);
  await captureScreen(secondPage, "time/entry-long");
  await secondPage.goto(`/timesheets/${timesheet.id}`);
  await captureScreen(secondPage, "time/timesheet-long");
  await secondPage.goto(`/time-form?id=${entry.id}`);
  await captureScreen(secondPage, "time/form-read-only");
});

test("time form states", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));
  await captureStates(page, "time/form", {
    screenPath: "/time-form",
    apiPath: "/projects/options",
    states: ["loading", "error", "offline"],
  });
});

const UNUSED_ID = "01900000-0000-7000-8000-000000000000";
const STATE_SCREENS = {
  week: { screenPath: "/time", apiPath: "/weeks" },
  entries: { screenPath: "/time-entries", apiPath: "/time-entries" },
  entry: { screenPath: `/time-entries/${UNUSED_ID}`, apiPath: "/time-entries" },
  timesheet: { screenPath: `/timesheets/${UNUSED_ID}`, apiPath: "/timesheets" },
  "team-week": { screenPath: "/team-week", apiPath: "/team-weeks" },
};

for (const [name, options] of Object.entries(STATE_SCREENS)) {
  test(`${name} states`, async ({ page }) => {
    await signIn(page, await getDemoAccount("Maya"));
    await captureStates(page, `time/${name}`, options);
  });
}
