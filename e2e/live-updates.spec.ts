import type { Page } from "@playwright/test";

import type { DevicePage, Expense, LookupPage } from "@/api/generated/types.gen";

import { expect, setOffline, signIn, test, type Account, type TestOrganization } from "./support";
import { getRow } from "./support/controls";
import { getVisibleText } from "./support/drafts";

const LIVE_UPDATE = { timeout: 2_000 };

async function createDraft(organization: TestOrganization, owner: Account): Promise<Expense> {
  const project = await organization.createProject();
  const types = await owner.api.get<LookupPage>("/lookups?kind=expenseType");
  const references = { projectId: project.id, typeId: types.items[0]?.id };
  const date = new Date().toISOString().slice(0, 10);
  const expense = { date, amount: "18.00", currency: "USD", note: "Taxi" };
  return owner.api.post("/expenses", { ...references, ...expense });
}

/** Waits out the refetch that follows connecting, so that only a pushed change can update the page. */
async function openConnected(page: Page, account: Account, path: string): Promise<void> {
  await signIn(page, account, path);
  const isReady = new Promise((resolve) => {
    page.on("websocket", (socket) => socket.on("framereceived", resolve));
  });
  await page.reload();
  await isReady;
  await page.waitForTimeout(1_500);
}

test("an approver's count changes within 2 seconds of a submission", async ({
  page,
  organization,
}) => {
  const member = await organization.createMember();
  const draft = await createDraft(organization, member);
  await openConnected(page, organization.administrator, "/");

  await member.api.post(`/expenses/${draft.id}/submit`);

  await expect(getVisibleText(page, "1 waiting for your approval")).toBeVisible(LIVE_UPDATE);
});

test("the owner sees a decision within 2 seconds", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { id } = await createDraft(organization, member);
  const { version } = await member.api.post<Expense>(`/expenses/${id}/submit`);
  await openConnected(page, member, "/expenses");

  await organization.administrator.api.post(`/expenses/${id}/approve`, { version });

  await expect(getRow(page, "Taxi")).toContainText("Approved", LIVE_UPDATE);
});

test("a revoked device signs out within 2 seconds", async ({ page, organization }) => {
  const member = await organization.createMember();
  const { api } = organization.administrator;
  const devices = await api.get<DevicePage>(`/devices?userId=${member.userId}`);
  await openConnected(page, member, "/");

  await api.post(`/devices/${devices.items[0]?.id}/revoke`);

  await expect(page.getByRole("button", { name: "Sign in", exact: true })).toBeVisible(LIVE_UPDATE);
});

test("without a socket the app polls", async ({ page, organization }) => {
  const member = await organization.createMember();
  const draft = await createDraft(organization, member);
  await page.routeWebSocket("**/live", (socket) => socket.close());
  await signIn(page, member, "/expenses");
  await expect(getRow(page, "Taxi")).toContainText("Draft");

  await member.api.post(`/expenses/${draft.id}/submit`);

  await expect(getRow(page, "Taxi")).toContainText("Submitted", { timeout: 25_000 });
});

test("approving in airplane mode fails at once", async ({ page, organization }) => {
  const member = await organization.createMember();
  await member.api.post(`/expenses/${(await createDraft(organization, member)).id}/submit`);
  await signIn(page, organization.administrator, "/approvals");
  const approveButton = page.getByRole("button", { name: /^Approve/ });
  await expect(approveButton).toBeVisible();
  await setOffline(page, true);

  await approveButton.click();

  await expect(getVisibleText(page, "You're offline. Connect and try again.")).toBeVisible({
    timeout: 2_000,
  });
});
