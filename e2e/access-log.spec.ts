import { expect, signIn, test } from "./support";
import { createTestApi } from "./support/api";
import { getRow, pickOption, pressButton } from "./support/controls";

test("the access log is filtered by action", async ({ page, organization }) => {
  const { email, deviceKey } = await organization.createMember("Member");
  await createTestApi().sendRequest("POST", "/auth/login", {
    email,
    deviceKey,
    password: "mistyped",
  });
  await signIn(page, organization.administrator, "/admin/access-log");
  await expect(page.getByText("Invited someone")).toBeVisible();

  await pickOption(page, "Action", "Failed sign-in");

  await expect(page.getByText("Invited someone")).toHaveCount(0);
  await expect(page.getByText("Ben Carter", { exact: true })).toHaveCount(1);
});

test("the access log is filtered by person", async ({ page, organization }) => {
  await organization.createMember("Member");
  await signIn(page, organization.administrator, "/admin/access-log");
  await expect(page.getByText("Invited someone")).toBeVisible();

  await pickOption(page, "Person", "Ben Carter");

  await expect(page.getByText("Invited someone")).toHaveCount(0);
  await expect(page.getByText("Requested a device")).toBeVisible();
});

test("the access log is filtered by date until the filters are cleared", async ({
  page,
  organization,
}) => {
  await organization.createInvite("Member");
  await signIn(page, organization.administrator, "/admin/access-log");

  await page.getByRole("radio", { name: "Custom" }).click();
  await getRow(page, "From,").click();
  await page.getByLabel("From", { exact: true }).fill("2020-03-01");
  await getRow(page, "To,").click();
  await page.getByLabel("To", { exact: true }).fill("2020-03-31");
  await pressButton(page, "Apply");
  await expect(page.getByText("No results")).toBeVisible();

  await pressButton(page, "Clear filters");
  await expect(page.getByText("Invited someone")).toBeVisible();
});
