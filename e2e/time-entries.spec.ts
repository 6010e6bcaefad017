import type { Page } from "@playwright/test";

import type {
  CustomAttribute,
  Task,
  TimeEntryCreate,
  TimeEntryPage,
} from "@/api/generated/types.gen";

import { expect, signIn, test, type TestOrganization } from "./support";
import { pickOption, pressButton } from "./support/controls";

const NOTE_PATTERN = /^(Site visit|Drawings|Dentist)$/;

function createPhaseAttribute({ administrator }: TestOrganization): Promise<CustomAttribute> {
  const attribute = { entity: "time", name: "Phase", type: "choice", choices: ["Design", "Build"] };
  return administrator.api.post("/custom-attributes", attribute);
}

/** Opens the list of three entries on 2026-03-04. "Drawings" is of February, and submitted. */
async function openEntryList(page: Page, organization: TestOrganization): Promise<void> {
  const { api } = organization.administrator;
  const harbor = await organization.createProject({ name: "Harbor Office" });
  const alder = await organization.createProject({ name: "Alder Street" });
  const phase = await createPhaseAttribute(organization);
  const entries: Partial<TimeEntryCreate>[] = [
    { note: "Site visit", attributes: { [phase.id]: "Build" } },
    { note: "Dentist", kind: "personal", date: "2026-03-03" },
    { note: "Drawings", projectId: alder.id, date: "2026-02-10" },
  ];
  for (const entry of entries) {
    await api.post("/time-entries", {
      projectId: harbor.id,
      date: "2026-03-04",
      minutes: 60,
      ...entry,
    });
  }
  await api.post("/timesheets/submit", { weekStart: "2026-02-09" });
  await page.clock.setSystemTime("2026-03-04T09:00:00Z");
  await signIn(page, organization.administrator, "/time-entries");
  await expect(page.getByText(NOTE_PATTERN)).toHaveCount(3);
}

async function expectNotes(page: Page, notes: string[]): Promise<void> {
  await expect(page.getByText(NOTE_PATTERN).filter({ visible: true })).toHaveText(notes);
}

const FILTER_CASES = [
  { label: "Project", option: "Alder Street", note: "Drawings" },
  { label: "Kind", option: "Personal", note: "Dentist" },
  { label: "Status", option: "Submitted", note: "Drawings" },
  { label: "Phase", option: "Build", note: "Site visit" },
];

for (const { label, option, note } of FILTER_CASES) {
  test(`the ${label} filter selects time entries`, async ({ page, organization }) => {
    await openEntryList(page, organization);

    await pickOption(page, label, option);

    await expectNotes(page, [note]);
  });
}

test("a date range selects time entries", async ({ page, organization }) => {
  await openEntryList(page, organization);

  await page.getByRole("radio", { name: "Last month" }).click();

  await expectNotes(page, ["Drawings"]);
});

test("Clear filters lists every time entry again", async ({ page, organization }) => {
  await openEntryList(page, organization);
  await pickOption(page, "Status", "Denied");

  await pressButton(page, "Clear filters");

  await expect(page.getByText(NOTE_PATTERN).filter({ visible: true })).toHaveCount(3);
});

test("a task's logged time opens under a filter that names the task", async ({
  page,
  organization,
}) => {
  const { administrator } = organization;
  const { id: projectId } = await organization.createProject();
  const task = await administrator.api.post<Task>("/tasks", { projectId, title: "Lighting plan" });
  const entry = { projectId, taskId: task.id, date: "2026-03-04", minutes: 60 };
  await administrator.api.post("/time-entries", entry);
  await signIn(page, administrator, `/tasks/${task.id}`);

  await page.getByRole("button", { name: /^Time logged/ }).click();

  await expect(page.getByRole("checkbox", { name: "Lighting plan" })).toBeChecked();
});

test("an attribute chosen in the time form is saved with the entry", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  await organization.createProject();
  const phase = await createPhaseAttribute(organization);
  await signIn(page, member, "/time-form");

  await page.getByRole("textbox", { name: "Duration" }).fill("45");
  await pickOption(page, "Phase", "Build");
  await pressButton(page, "Save");

  await expect
    .poll(() => member.api.get<TimeEntryPage>("/time-entries"))
    .toMatchObject({ items: [{ attributes: { [phase.id]: "Build" } }] });
});

test("Cancel closes an untouched form after a switch to Timer", async ({ page, organization }) => {
  await organization.createProject();
  await signIn(page, organization.administrator);
  await pressButton(page, "Add time");
  await page.getByRole("tab", { name: "Timer" }).click();

  await pressButton(page, "Cancel");

  await expect(page.getByRole("heading", { name: "New time entry" })).toHaveCount(0);
});
