import { createUniqueEmail, TEST_PASSWORD } from "./support/accounts";
import { answerDialog, expect, expectHome, openTab, signIn, test, waitForEmail } from "./support";
import { submitSignIn } from "./support/phone";

test("acceptance check 1: a new organization opens on Home, as Administrator, without projects", async ({
  page,
}) => {
  await page.goto("/");
  await page.getByRole("textbox", { name: "Organization name" }).fill("Fernhill Studio");
  await page.getByRole("textbox", { name: "Your name" }).fill("Ada Lindqvist");
  await page.getByRole("textbox", { name: "Email" }).fill(createUniqueEmail());
  await page.getByRole("textbox", { name: "Password" }).fill(TEST_PASSWORD);
  await page.getByRole("button", { name: "Create organization" }).click();
  await page.getByRole("button", { name: "I've saved it" }).click();

  await expectHome(page);
});
