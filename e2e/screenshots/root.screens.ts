import { captureScreen, expect, openTab, signIn, test } from "../support";
import { pressButton } from "../support/controls";
import { getApiUrl } from "../support/environment";
import { createExpense } from "../support/expenses";

test("error boundary", async ({ organization, page }) => {
  const { id: projectId } = await organization.createProject();
  const expense = await createExpense(organization.administrator, { projectId });
  const isListRequest = (url: URL): boolean => url.href.startsWith(`${getApiUrl()}/expenses?`);
  // The currency passes the response schema, and Intl throws a RangeError for it in a render.
  const json = { items: [{ ...expense, currency: "?" }], nextCursor: null };
  await page.route(isListRequest, (route) => route.fulfill({ json }));
  await signIn(page, organization.administrator, "/expenses");
  await expect(page.getByRole("heading", { name: "Something went wrong" })).toBeVisible();
  await captureScreen(page, "root/error-boundary");

  await page.unroute(isListRequest);
  await pressButton(page, "Try again");
  await openTab(page, "Expenses");

  await expect(page.getByRole("button", { name: /^Meals/ })).toBeVisible();
});
