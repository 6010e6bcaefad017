import { expect, setOffline, signIn, test } from "./support";
import { deleteRecord, getRow, pressButton } from "./support/controls";

test("a new branch appears in the list", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/branches");
  await pressButton(page, "Add branch");

  await page.getByRole("tab", { name: "Store" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("High Street");
  await pressButton(page, "Save");

  await expect(getRow(page, "High Street")).toContainText("Store");
});

test("a deleted branch leaves the list", async ({ page, organization }) => {
  await organization.administrator.api.post("/branches", { name: "High Street", kind: "store" });
  await signIn(page, organization.administrator, "/admin/branches");

  await deleteRecord(page, "High Street");

  await expect(page.getByText("High Street deleted")).toBeVisible();
  await expect(getRow(page, "High Street")).toHaveCount(0);
});

test("a branch that has a project is not deleted", async ({ page, organization }) => {
  await organization.administrator.api.post("/branches", { name: "High Street", kind: "store" });
  await organization.createProject();
  await signIn(page, organization.administrator, "/admin/branches");

  await deleteRecord(page, "Main office");

  await expect(page.getByText("This branch has projects.")).toBeVisible();
  await expect(getRow(page, "Main office")).toBeVisible();
});

test("the only branch offers no Delete", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/branches");

  await pressButton(page, "Actions for Main office");

  await expect(page.getByRole("menuitem")).toHaveText(["Edit"]);
});

test("saving offline says so and keeps the input", async ({ page, organization }) => {
  await signIn(page, organization.administrator, "/admin/branches");
  await pressButton(page, "Add branch");
  await page.getByRole("textbox", { name: "Name" }).fill("High Street");
  await setOffline(page, true);

  await pressButton(page, "Save");

  await expect(page.getByRole("alert")).toContainText("You're offline");
  await expect(page.getByRole("textbox", { name: "Name" })).toHaveValue("High Street");
});
