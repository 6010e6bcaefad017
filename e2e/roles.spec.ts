import type { Page } from "@playwright/test";

import { expect, openTab, signIn, test } from "./support";
import { pressButton } from "./support/controls";
import { getApiUrl } from "./support/environment";

const TABS = ["Time", "Expenses", "Projects", "Home"];
const COMMON_LINKS = ["Insights", "Reimbursements", "Import and export", "Settings", "Tasks"];
const TEAM_LINKS = [...COMMON_LINKS, "Reports", "Team week", "Customers"];
const MANAGER_LINKS = [...TEAM_LINKS, "Approvals", "Favorites"];
const ADMIN_LINKS = ["People", "Roles and access lists", "Branches", "Devices", "Access log"];
const LINKS_BY_ROLE = {
  Administrator: [...MANAGER_LINKS, ...ADMIN_LINKS],
  Manager: MANAGER_LINKS,
  Member: [...COMMON_LINKS, "Favorites"],
  Viewer: TEAM_LINKS,
};

function collectRefusedRequests(page: Page): string[] {
  const refusedRequests: string[] = [];
  page.on("response", (response) => {
    if (response.url().startsWith(getApiUrl()) && response.status() >= 400) {
      refusedRequests.push(`${response.status()} ${response.url()}`);
    }
  });
  return refusedRequests;
}

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
}

for (const [role, links] of Object.entries(LINKS_BY_ROLE)) {
  test(`the server refuses none of the screens offered to the ${role} role`, async ({
    page,
    organization,
  }) => {
    await organization.createProject();
    const refusedRequests = collectRefusedRequests(page);
    await signIn(page, await organization.createMember(role));

    for (const tab of TABS) {
      await openTab(page, tab);
      await waitUntilLoaded(page);
    }
    await openTab(page, "More");
    for (const link of links) {
      await page.getByRole("button", { name: new RegExp(`^${link}`) }).click();
      await expect(page.getByRole("button", { name: "Back" })).toBeVisible();
      await waitUntilLoaded(page);
      await pressButton(page, "Back");
    }

    expect(refusedRequests).toEqual([]);
  });
}
