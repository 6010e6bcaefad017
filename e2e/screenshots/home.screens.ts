import type { Task } from "@/api/generated/types.gen";

import { captureScreen, captureStates, expect, getDemoAccount, signIn, test } from "../support";

test("Home", async ({ page }) => {
  await page.clock.install();
  await signIn(page, await getDemoAccount("Maya"));
  await captureScreen(page, "home/idle");

  await page.getByRole("button", { name: "Start timer, Lighting plan" }).last().click();
  await expect(page.getByRole("timer")).toBeVisible();
  await page.clock.setSystemTime(Date.now() + 72 * 60_000);
  await page.mouse.wheel(0, -1000);
  await captureScreen(page, "home/timer-running");
});

test("Home of a member with a denied week", async ({ page }) => {
  await signIn(page, await getDemoAccount("Leo"));
  await captureScreen(page, "home/denied");
});

test("Home of a viewer", async ({ page }) => {
  await signIn(page, await getDemoAccount("Ruth"));
  await captureScreen(page, "home/viewer");
});

test("Home of a new organization", async ({ page, secondPage, organization }) => {
  await signIn(page, organization.administrator);
  await captureScreen(page, "home/empty");
  await signIn(secondPage, await organization.createMember());
  await captureScreen(secondPage, "home/empty-member");
});

test("Home with long names", async ({ page, organization }) => {
  const { api, userId } = organization.administrator;
  const name = "International Maritime Conference Center, East Wing Renovation";
  const { id: projectId } = await organization.createProject({ name });
  const title = "Coordinate the acoustic ceiling with the sprinkler and lighting contractors";
  const body = { projectId, title, assigneeId: userId, dueDate: "2026-01-05", billable: true };
  const task = await api.post<Task>("/tasks", body);
  const date = new Date().toISOString().slice(0, 10);
  await api.post("/time-entries", { projectId, taskId: task.id, date, minutes: 1438 });

  await signIn(page, organization.administrator);
  await captureScreen(page, "home/long-names");
  await page.goto("/time");
  await captureScreen(page, "time/week-long-names");
});

test("Home states", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"));
  const states = ["loading", "error", "offline"] as const;
  await captureStates(page, "home/home", {
    screenPath: "/",
    apiPath: "/home",
    states: [...states],
  });
});
