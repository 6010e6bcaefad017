import { fireEvent, screen } from "@testing-library/react-native";

import { buildCurrentUser, buildOrganization } from "@/testing/account-factories";
import { pressButton } from "@/testing/interactions";
import { advanceTime, renderScreen } from "@/testing/render";
import {
  buildTask,
  buildTimeEntry,
  buildTimeHandlers,
  listRequestBodies,
  setLocalTime,
} from "@/testing/time-factories";

import { TimeFormScreen } from "../time-form-screen";

const CREATE_ROUTE = "POST /time-entries";

async function saveDuration(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Duration"), text);
  await pressButton("Save");
}

async function chooseTask(): Promise<void> {
  await pressButton("Task, No task");
  fireEvent.press(screen.getByRole("radio", { name: /Lighting plan/ }));
}

beforeEach(() => setLocalTime("2026-03-04T09:00"));

test("the form shows what it understood", async () => {
  await renderScreen(<TimeFormScreen />, { handlers: buildTimeHandlers() });

  fireEvent.changeText(screen.getByLabelText("Duration"), "1.5h");

  expect(screen.getByText("1 hour 30 minutes")).toBeOnTheScreen();
});

test("a duration past the daily limit says how much fits", async () => {
  const handlers = buildTimeHandlers({ entries: [buildTimeEntry({ minutes: 1380 })] });
  await renderScreen(<TimeFormScreen />, { handlers });

  await saveDuration("2h");

  expect(screen.getByText("This day already has 23h. You can add up to 1h.")).toBeOnTheScreen();
});

test("an edit does not count the entry's own minutes against the limit", async () => {
  const entry = buildTimeEntry({ minutes: 1380 });
  const handlers = buildTimeHandlers({ entries: [entry] });
  handlers[`GET /time-entries/${entry.id}`] = () => ({
    ...entry,
    userActive: true,
    invoicedAt: null,
  });
  const { api } = await renderScreen(<TimeFormScreen id={entry.id} />, { handlers });

  await saveDuration("24h");

  expect(listRequestBodies(api, `PUT /time-entries/${entry.id}`)).toMatchObject([
    { minutes: 1440 },
  ]);
});

test("a locked date is refused before it is queued", async () => {
  const organization = buildOrganization({ lockDate: "2026-03-02" });
  const { api } = await renderScreen(<TimeFormScreen date="2026-03-02" />, {
    currentUser: buildCurrentUser({ organization }),
    handlers: buildTimeHandlers(),
  });

  await saveDuration("30");

  expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();
  expect(listRequestBodies(api, CREATE_ROUTE)).toEqual([]);
});

test("choosing a billable task makes the entry billable", async () => {
  const { api } = await renderScreen(<TimeFormScreen />, { handlers: buildTimeHandlers() });

  await chooseTask();
  await saveDuration("30");

  expect(listRequestBodies(api, CREATE_ROUTE)).toMatchObject([
    { taskId: buildTask().id, billable: true },
  ]);
});

test("personal time is not billable", async () => {
  const { api } = await renderScreen(<TimeFormScreen />, { handlers: buildTimeHandlers() });
  await chooseTask();

  fireEvent.press(screen.getByRole("tab", { name: "Personal" }));
  await saveDuration("30");

  expect(listRequestBodies(api, CREATE_ROUTE)).toMatchObject([
    { kind: "personal", billable: false },
  ]);
});

test("two taps on Save make one entry", async () => {
  const { api } = await renderScreen(<TimeFormScreen />, { handlers: buildTimeHandlers() });
  fireEvent.changeText(screen.getByLabelText("Duration"), "30");

  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await advanceTime(0);

  expect(listRequestBodies(api, CREATE_ROUTE)).toHaveLength(1);
});

function renderDuplicateForm(entry: ReturnType<typeof buildTimeEntry>) {
  const handlers = buildTimeHandlers();
  handlers[`GET /time-entries/${entry.id}`] = () => ({
    ...entry,
    userActive: true,
    invoicedAt: null,
  });
  return renderScreen(<TimeFormScreen duplicateId={entry.id} />, { handlers });
}

test("a duplicate keeps the work and takes today's date", async () => {
  const entry = buildTimeEntry({ date: "2026-02-10", minutes: 45, state: "approved" });
  const { api } = await renderDuplicateForm(entry);

  await pressButton("Save");

  expect(listRequestBodies(api, CREATE_ROUTE)).toMatchObject([
    { date: "2026-03-04", minutes: 45, note: "Site visit" },
  ]);
});

test("a duplicate of an entry in an archived project asks for another project", async () => {
  const entry = buildTimeEntry({ projectId: "01900000-0000-7000-8000-000000000999" });
  const { api } = await renderDuplicateForm(entry);

  await pressButton("Save");

  expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();
  expect(listRequestBodies(api, CREATE_ROUTE)).toEqual([]);
});

test("without an active project, the form says that one is needed", async () => {
  const handlers = buildTimeHandlers();
  handlers["GET /projects/options"] = () => ({ items: [], nextCursor: null });

  await renderScreen(<TimeFormScreen />, { handlers });

  expect(screen.getByRole("heading", { name: "No project yet" })).toBeOnTheScreen();
});
