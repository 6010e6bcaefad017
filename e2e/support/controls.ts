import type { Locator, Page } from "@playwright/test";

import { answerDialog } from "./phone";

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function chooseMenuItem(page: Page, menuLabel: string, item: string): Promise<void> {
  await pressButton(page, menuLabel);
  await page.getByRole("menuitem", { name: item, exact: true }).click();
}

/** Opens the picker row or filter chip with `label`, and chooses the option that starts with `option`. */
export async function pickOption(page: Page, label: string, option: string): Promise<void> {
  await page.getByRole("button", { name: new RegExp(`^${label},`) }).click();
  const picker = page.getByRole("dialog", { name: label, exact: true });
  await picker.waitFor();
  const searchBox = picker.getByRole("searchbox");
  if (await searchBox.isVisible()) await searchBox.fill(option);
  await picker.getByRole("radio", { name: option }).first().click();
}

export function getRow(page: Page, name: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${name}`) });
}

export async function deleteRecord(page: Page, name: string): Promise<void> {
  await chooseMenuItem(page, `Actions for ${name}`, "Delete");
  await answerDialog(page, "Delete");
}
