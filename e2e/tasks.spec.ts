import type { Task } from "@/api/generated/types.gen";

import { expect, signIn, test, waitForEmail } from "./support";

test("a new task reaches its assignee by email and on Home", async ({
  page,
  secondPage,
  organization,
}) => {
  const member = await organization.createMember("Member", "Ben Carter");
  await organization.createProject();
  await signIn(secondPage, member);
  await signIn(page, organization.administrator, "/tasks");

  await page.getByRole("button", { name: "New task" }).first().click();
  await page.getByRole("textbox", { name: "Title" }).fill("Order floor samples");
  await page.getByRole("button", { name: "Assignee, Ada Lindqvist" }).last().click();
  await page.getByRole("radio", { name: "Ben Carter" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(secondPage.getByRole("button", { name: /^Order floor samples/ })).toBeVisible();
  expect(await waitForEmail(member.email, "New task")).toContain("Order floor samples");
});

test("one tap on Home finishes a task", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { id: projectId } = await organization.createProject();
  const body = { projectId, title: "Cable routing", assigneeId: member.userId };
  const task = await organization.administrator.api.post<Task>("/tasks", body);
  await signIn(page, member);

  await page.getByRole("checkbox", { name: "Done, Cable routing" }).click();

  await expect(page.getByText("No open tasks")).toBeVisible();
  expect(await member.api.get(`/tasks/${task.id}`)).toMatchObject({ statusName: "Done" });
});

test("a task added to My tasks appears there", async ({ page, organization }) => {
  await organization.createProject();
  await signIn(page, organization.administrator, "/tasks");

  await page.getByRole("button", { name: "New task" }).first().click();
  await page.getByRole("textbox", { name: "Title" }).fill("Order samples");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("button", { name: /^Order samples/ })).toBeVisible();
});
