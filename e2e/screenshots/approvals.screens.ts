import { captureScreen, captureStates, getDemoAccount, setOffline, signIn, test } from "../support";
import { approveExpense, submitExpense } from "../support/approvals";
import { chooseMenuItem } from "../support/controls";

test("approval queue", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/approvals");
  await page.getByRole("button", { name: "Approve all unflagged" }).waitFor();
  await captureScreen(page, "approvals/queue");
  await page.getByRole("button", { name: /^Deny/ }).first().click();
  await page.getByRole("dialog").getByRole("button", { name: "Deny" }).click();
  await captureScreen(page, "approvals/deny");
  await page.getByRole("button", { name: "Cancel" }).click();
  await page.getByRole("button", { name: "Select", exact: true }).click();
  await page.getByRole("checkbox").first().click();
  await captureScreen(page, "approvals/selection");
  await page.getByRole("button", { name: "Cancel" }).click();
  await setOffline(page, true);
  await captureScreen(page, "approvals/queue-cached");
  await captureStates(page, "approvals/queue", { screenPath: "/approvals", apiPath: "/approvals" });
});

test("no other approver", async ({ page, organization }) => {
  const { administrator } = organization;
  await submitExpense(administrator, { projectId: (await organization.createProject()).id });
  await signIn(page, administrator, "/approvals");
  await page.getByText("Nobody else can approve").waitFor();
  await captureScreen(page, "approvals/queue-empty");
});

test("reopening an expense", async ({ page, organization }) => {
  const { id: projectId } = await organization.createProject();
  const expense = await submitExpense(await organization.createMember(), { projectId });
  await approveExpense(organization.administrator, expense);
  await signIn(page, organization.administrator, `/expenses/${expense.id}`);
  await chooseMenuItem(page, "More actions", "Reopen");
  await captureScreen(page, "approvals/reopen");
});
