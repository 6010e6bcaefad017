import { expect, type Locator, type Page } from "@playwright/test";

import type { Expense, ExpensePage } from "@/api/generated/types.gen";

import type { Account, TestOrganization } from "./accounts";
import { chooseMenuItem } from "./controls";
import { setOffline, signIn } from "./phone";

/** Signs in a member of one project, and opens Expenses. */
export async function openExpensesAsMember(page: Page, organization: TestOrganization) {
  const project = await organization.createProject();
  const member = await organization.createMember();
  await signIn(page, member, "/expenses");
  return { member, project };
}

/** Switches to airplane mode once what the forms need has reached the stored cache. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const storedText = Object.values(localStorage).join();
    return ["lookups", "projects", "fxRates", "tasks"].every((resource) =>
      storedText.includes(`"queryKey":["${resource}"`),
    );
  });
  await setOffline(page, true);
}

export async function openExpenseForm(page: Page, amount: string, note: string): Promise<void> {
  await page.getByRole("button", { name: "Add expense" }).first().click();
  await page.getByRole("textbox", { name: "Amount" }).fill(amount);
  await page.getByRole("textbox", { name: "Note" }).fill(note);
}

export async function saveForm(page: Page): Promise<void> {
  const saveButton = page.getByRole("button", { name: "Save", exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

export async function takePhoto(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Take photo" }).click();
  await page.getByRole("button", { name: "Capture" }).click();
  await expect(page.getByRole("button", { name: /^Receipt 1/ })).toBeVisible();
}

export async function chooseFile(page: Page, name: string, buffer: Buffer): Promise<void> {
  const isPdf = name.endsWith(".pdf");
  const fileChooser = page.waitForEvent("filechooser");
  await chooseMenuItem(page, "Choose a receipt", isPdf ? "PDF file" : "Photo library");
  const mimeType = isPdf ? "application/pdf" : "image/jpeg";
  await (await fileChooser).setFiles({ name, mimeType, buffer });
}

export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).first();
}

export async function listAllExpenses(account: Account, cursor?: string): Promise<Expense[]> {
  const query = new URLSearchParams({ limit: "200", ...(cursor && { cursor }) });
  const { items, nextCursor } = await account.api.get<ExpensePage>(`/expenses?${query}`);
  return nextCursor ? [...items, ...(await listAllExpenses(account, nextCursor))] : items;
}

/** Stores copies of the only queued write, each under a new id. They load at the next launch. */
export async function duplicateQueuedWrite(page: Page, copyCount: number): Promise<void> {
  await page.evaluate((count) => {
    const key = Object.keys(localStorage).find((name) => name.startsWith("writes/"))!;
    const text = localStorage.getItem(key)!;
    const { sequence, record } = JSON.parse(text).data;
    for (let offset = 1; offset <= count; offset++) {
      const copy = text.replaceAll(record.id, crypto.randomUUID());
      const renumber = (value: string) => value.replace(sequence, sequence + offset);
      localStorage.setItem(renumber(key), renumber(copy));
    }
  }, copyCount);
}
