import type { TaskPage } from "@/api/generated/types.gen";

import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";
import { createLongNamedWork } from "./long-names";

test("tasks", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/tasks");
  await captureScreen(page, "tasks/list");

  await page.getByRole("button", { name: /^Order floor samples/ }).click();
  await captureScreen(page, "tasks/detail");

  await page.getByRole("button", { name: "Task actions" }).click();
  await page.getByRole("menuitem", { name: "Edit" }).click();
  await captureScreen(page, "tasks/form-edit");

  await page.goto("/task-form");
  await page.getByRole("button", { name: "Save" }).click();
  await captureScreen(page, "tasks/form-invalid");

  await page.goto("/tasks");
  await page.getByRole("searchbox").fill("zebra");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "tasks/list-no-results");
});

test("no tasks", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/tasks");
  await captureScreen(page, "tasks/list-empty");
  await page.goto("/task-form");
  await captureScreen(page, "tasks/form-no-project");
});

test("task with long names", async ({ page, organization }) => {
  const { owner, task } = await createLongNamedWork(organization);
  await signIn(page, owner, "/tasks");
  await captureScreen(page, "tasks/list-long");
  await page.goto(`/tasks/${task.id}`);
  await captureScreen(page, "tasks/detail-long");
  await page.goto(`/task-form?id=${task.id}`);
  await captureScreen(page, "tasks/form-long");
});

test("task states", async ({ page }) => {
  const maya = await getDemoAccount("Maya");
  const [task] = (await maya.api.get<TaskPage>("/tasks")).items;
  await signIn(page, maya);
  await captureStates(page, "tasks/list", { screenPath: "/tasks", apiPath: "/tasks" });
  await captureStates(page, "tasks/detail", {
    screenPath: `/tasks/${task!.id}`,
    apiPath: "/tasks",
  });
});

test("task form states", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));
  await captureStates(page, "tasks/form", {
    screenPath: "/task-form",
    apiPath: "/projects/options",
    states: ["loading", "error", "offline"],
  });
});
