import type { Page } from "@playwright/test";

import type { Customer, ProjectPage } from "@/api/generated/types.gen";

import {
  captureScreen,
  captureStates,
  expect,
  getDemoAccount,
  openTab,
  signIn,
  test,
} from "../support";
import { submitExpense } from "../support/approvals";
import { chooseMenuItem } from "../support/controls";

/** Opens the project from the Projects tab, and returns its id. */
async function openProject(page: Page, firstName: string, projectName: string): Promise<string> {
  const account = await getDemoAccount(firstName);
  const { items } = await account.api.get<ProjectPage>("/projects");
  const { id, status } = items.find(({ name }) => name === projectName)!;
  await signIn(page, account);
  await openTab(page, "Projects");
  if (status === "archived") await page.getByRole("radio", { name: "Archived" }).click();
  await page.getByRole("button", { name: projectName }).click();
  return id;
}

/** Scrolls the tab to the top of the screen, so that its list is in the picture. */
async function openProjectTab(page: Page, name: string): Promise<void> {
  const tab = page.getByRole("tab", { name }).first();
  await tab.click();
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
  await tab.evaluate((element) => element.scrollIntoView());
}

test("project list", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/projects");
  await page.getByRole("progressbar", { name: "Budget used" }).first().waitFor();
  await captureScreen(page, "projects/list");
  await page.getByRole("searchbox").fill("nothing like this");
  await page.getByText("No results").waitFor();
  await captureScreen(page, "projects/list-no-results");
  await captureStates(page, "projects/list", { screenPath: "/projects", apiPath: "/projects" });
});

test("project detail", async ({ page }) => {
  const projectId = await openProject(page, "Maya", "Harbor Office Fit-out");
  await captureScreen(page, "projects/detail");
  await openProjectTab(page, "Time");
  await captureScreen(page, "projects/detail-time");
  await openProjectTab(page, "Expenses");
  await captureScreen(page, "projects/detail-expenses");
  const path = `/projects/${projectId}`;
  await captureStates(page, "projects/detail", { screenPath: path, apiPath: path });
});

test("budget with time and hours", async ({ page }) => {
  const projectId = await openProject(page, "Maya", "Alder Street Clinic");
  await captureScreen(page, "projects/detail-with-time");
  await chooseMenuItem(page, "Project actions", "Edit");
  await page.getByRole("textbox", { name: "Name" }).waitFor();
  await captureScreen(page, "projects/form-edit");
  await page.getByRole("button", { name: "Cancel" }).click();
  await chooseMenuItem(page, "Project actions", "Hourly rates");
  await captureScreen(page, "projects/rates");
  await page.getByRole("button", { name: /Priya/ }).click();
  await captureScreen(page, "projects/rate-form");
  await captureStates(page, "projects/rates", {
    screenPath: `/project-rates?projectId=${projectId}`,
    apiPath: `/projects/${projectId}/rates`,
  });
});

test("budget with time, as a member", async ({ page }) => {
  await openProject(page, "Jonas", "Alder Street Clinic");
  await captureScreen(page, "projects/detail-member");
});

test("over budget", async ({ page }) => {
  await openProject(page, "Maya", "Showroom refresh");
  await captureScreen(page, "projects/detail-over-budget");
});

test("archived project", async ({ page }) => {
  await openProject(page, "Maya", "Corner Bakery");
  await captureScreen(page, "projects/detail-archived");
});

test("customers", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/customers");
  await captureScreen(page, "customers/list");
  await page.getByRole("button", { name: /^Meridian Shipping/ }).click();
  await captureScreen(page, "customers/form");
  await captureStates(page, "customers/list", { screenPath: "/customers", apiPath: "/customers" });
});

test("a new organization", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/customers");
  await captureScreen(page, "customers/list-empty");
  await page.goto("/projects");
  await captureScreen(page, "projects/list-empty");
  await page.getByRole("button", { name: "New project" }).click();
  await page.getByRole("textbox", { name: "Budget", exact: true }).fill("0");
  await page.getByRole("button", { name: "Save" }).click();
  await captureScreen(page, "projects/form-errors");
});

test("long names and large amounts", async ({ page, organization }) => {
  const { api } = organization.administrator;
  const customer = await api.post<Customer>("/customers", {
    name: "Consolidated Transatlantic Shipping and Harbor Logistics Incorporated",
    email: "accounts.payable.facilities@consolidated-transatlantic.example.com",
  });
  const project = await organization.createProject({
    type: "customer",
    customerId: customer.id,
    name: "Interdepartmental Headquarters Modernization and Accessibility Programme",
    budget: "999999999999.99",
    budgetMinutes: 60_000_000,
  });
  const member = await organization.createMember(
    "Member",
    "Maximiliana Featherstonehaugh-Cholmondeley",
  );
  await submitExpense(member, { projectId: project.id, amount: "912345678901.25" });
  await signIn(page, organization.administrator, "/projects");
  await captureScreen(page, "projects/list-long");
  await page.goto(`/projects/${project.id}`);
  await captureScreen(page, "projects/detail-long");
  await page.goto(`/project-form?id=${project.id}`);
  await captureScreen(page, "projects/form-long");
  await api.put(`/projects/${project.id}/rates/${member.userId}`, { hourlyRate: "99999.99" });
  await page.goto(`/project-rates?projectId=${project.id}`);
  await captureScreen(page, "projects/rates-long");
  await page.goto("/customers");
  await captureScreen(page, "customers/list-long");
  await page.goto(`/progress-update?projectId=${project.id}`);
  await captureScreen(page, "reports/progress-update-long");
  await page.goto("/approvals");
  await captureScreen(page, "approvals/queue-long");
  await page.goto("/insights");
  await captureScreen(page, "insights/spend-long");
});

test("project form states", async ({ page, organization }) => {
  const { id } = await organization.createProject();
  await signIn(page, organization.administrator);
  await captureStates(page, "projects/form", {
    screenPath: `/project-form?id=${id}`,
    apiPath: `/projects/${id}`,
  });
});
