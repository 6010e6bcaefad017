import { expect, signIn, test } from "./support";
import { signInOnNewDevice } from "./support/auth-steps";
import { pressButton } from "./support/controls";

test("an Administrator's Home leads to a pending device", async ({
  page,
  secondPage,
  organization,
}) => {
  await signInOnNewDevice(secondPage, await organization.createMember("Member", "Ben Carter"));
  await signIn(page, organization.administrator);

  await pressButton(page, "Review");

  await expect(page.getByRole("button", { name: /^Authorize Ben Carter/ })).toBeVisible();
});
