import type {
  Home,
  ProjectOption,
  Task,
  TimeEntry,
  Timesheet,
  Week,
} from "@/api/generated/types.gen";

import { buildUser } from "./account-factories";
import type { FakeApi, RouteHandler } from "./fake-api";

export const WEEK_START = "2026-03-02";
const TODAY = "2026-03-04";

const PROJECT: ProjectOption = {
  id: "01900000-0000-7000-8000-000000000101",
  name: "Harbor Office",
  branchId: "01900000-0000-7000-8000-000000000001",
  branchName: "Downtown studio",
  type: "customer",
  status: "active",
  usageCount: 0,
};

export function buildTask(overrides?: Partial<Task>): Task {
  return {
    id: "01900000-0000-7000-8000-000000000102",
    projectId: PROJECT.id,
    projectName: PROJECT.name,
    projectArchived: false,
    title: "Lighting plan",
    assigneeId: buildUser().id,
    assigneeName: buildUser().displayName,
    statusId: "01900000-0000-7000-8000-000000000103",
    statusName: "To do",
    closed: false,
    billable: true,
    dueDate: null,
    attributes: {},
    loggedMinutes: 0,
    ...overrides,
  };
}

export function buildTimeEntry(overrides?: Partial<TimeEntry>): TimeEntry {
  return {
    id: "01900000-0000-7000-8000-000000000104",
    userId: buildUser().id,
    userName: buildUser().displayName,
    projectId: PROJECT.id,
    projectName: PROJECT.name,
    taskId: null,
    taskTitle: null,
    date: TODAY,
    minutes: 60,
    kind: "business",
    billable: false,
    note: "Site visit",
    attributes: {},
    state: "draft",
    timesheetId: null,
    imported: false,
    hourlyRate: null,
    billableAmount: null,
    ...overrides,
  };
}

export function buildTimesheet(overrides?: Partial<Timesheet>): Timesheet {
  return {
    id: "01900000-0000-7000-8000-000000000105",
    userId: buildUser().id,
    weekStart: WEEK_START,
    state: "submitted",
    version: 2,
    reason: null,
    approverId: null,
    isFollowUp: false,
    submittedAt: "2026-03-04T08:00:00Z",
    ...overrides,
  };
}

type TimeData = Partial<Pick<Week, "entries" | "timesheets">> & { home?: Partial<Home> };

/** The routes that Home, the week and the time form read, for one project with one task. */
export function buildTimeHandlers(data: TimeData = {}): Record<string, RouteHandler> {
  const { entries = [], timesheets = [] } = data;
  const home: Home = {
    hasProjects: true,
    weekEntries: entries,
    recentWork: [],
    unsubmittedWeeks: [],
    tasks: [buildTask()],
    expenses: { draftCount: 0, draftAmount: "0.00", deniedCount: 0 },
    approvals: { expenseCount: 0, timesheetCount: 0, expenseAmount: "0.00" },
    ...data.home,
  };
  const week: Week = { weekStart: WEEK_START, entries, timesheets, lacksApprover: false };
  return {
    "GET /home": () => home,
    [`GET /weeks/${WEEK_START}`]: () => week,
    "GET /projects/options": () => ({ items: [PROJECT], nextCursor: null }),
    "GET /tasks/options": () => ({ items: [buildTask()] }),
    "POST /time-entries": ({ body }) => buildTimeEntry(body),
  };
}

export function listRequestBodies(api: FakeApi, route: string): unknown[] {
  return api.requests.filter((request) => request.route === route).map(({ body }) => body);
}

/** Sets the phone's clock to a local time, such as "2026-03-04T09:00". */
export function setLocalTime(localTime: string): void {
  jest.useFakeTimers({ now: new Date(localTime) });
}
