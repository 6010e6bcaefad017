import { captureScreen, captureStates, getDemoAccount, signIn, test } from "../support";

test("team insights", async ({ page }) => {
  await signIn(page, await getDemoAccount("Maya"), "/insights");
  await captureScreen(page, "insights/spend");
  await page.getByRole("tab", { name: "Hours" }).click();
  await captureScreen(page, "insights/hours");
  await page.getByRole("radio", { name: "Custom" }).click();
  await captureScreen(page, "insights/custom-range");
  await captureStates(page, "insights/spend", { screenPath: "/insights", apiPath: "/insights" });
});

test("a member's insights", async ({ page }) => {
  await signIn(page, await getDemoAccount("Jonas"), "/insights");
  await page.getByRole("radio", { name: "Last week" }).click();
  await page.getByRole("tab", { name: "Hours" }).click();
  await captureScreen(page, "insights/member");
});

test("no entries", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/insights");
  await captureScreen(page, "insights/empty");
});
