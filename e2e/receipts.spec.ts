import { expect, setOffline, signIn, test } from "./support";
import { getRow } from "./support/controls";
import {
  chooseFile,
  goOffline,
  listAllExpenses,
  openExpenseForm,
  openExpensesAsMember,
  saveForm,
  takePhoto,
} from "./support/drafts";

for (const isReloaded of [false, true]) {
  const variant = isReloaded ? ", after a reload" : "";
  test(`acceptance check 7: an offline photo uploads on reconnecting${variant}`, async ({
    page,
    organization,
  }) => {
    const { member } = await openExpensesAsMember(page, organization);
    await goOffline(page);
    await openExpenseForm(page, "50", "Team lunch");
    await takePhoto(page);
    await saveForm(page);
    if (isReloaded) await page.reload();
    await expect(getRow(page, "Team lunch")).toContainText("Pending upload");

    await setOffline(page, false);

    await expect(getRow(page, "Team lunch")).toContainText("Draft");
    const expenses = await listAllExpenses(member);
    expect(expenses).toMatchObject([{ amount: "50.00", receiptKeys: [expect.any(String)] }]);
    const receipt = await member.api.sendRequest("GET", `/receipts/${expenses[0]?.receiptKeys[0]}`);
    expect(receipt.headers.get("Content-Type")).toBe("image/jpeg");
  });
}

const BAD_FILES = [
  {
    kind: "a truncated image",
    name: "receipt.jpg",
    build: (jpeg: Buffer) => jpeg.subarray(0, jpeg.length / 2),
    refusal: "That file is damaged",
  },
  {
    kind: "a text file named .jpg",
    name: "receipt.jpg",
    build: () => Buffer.from("Lunch, 12.50"),
    refusal: "isn't a photo",
  },
  {
    kind: "a text file named .pdf",
    name: "receipt.pdf",
    build: () => Buffer.from("Lunch, 12.50"),
    refusal: "That file isn't a photo or a PDF.",
  },
  {
    kind: "an oversized file",
    name: "receipt.pdf",
    build: () => Buffer.alloc(21 * 2 ** 20),
    refusal: "That file is over the 20 MB limit.",
  },
];

for (const { kind, name, build, refusal } of BAD_FILES) {
  test(`${kind} is refused and the draft survives`, async ({ page, organization }) => {
    const { member } = await openExpensesAsMember(page, organization);
    await openExpenseForm(page, "12.50", "Lunch");

    await chooseFile(page, name, build(await page.screenshot({ type: "jpeg" })));

    await expect(page.getByRole("alert")).toContainText(refusal);
    await saveForm(page);
    await expect
      .poll(() => listAllExpenses(member))
      .toMatchObject([{ amount: "12.50", receiptKeys: [] }]);
  });
}

test("an approver opens and shares a submitted receipt", async ({
  page,
  secondPage,
  organization,
}) => {
  const { member } = await openExpensesAsMember(page, organization);
  await openExpenseForm(page, "50", "Team lunch");
  await takePhoto(page);
  await page.getByRole("button", { name: "Save and submit" }).click();
  await expect(getRow(page, "Team lunch")).toContainText("Submitted");
  const [expense] = await listAllExpenses(member);

  await signIn(secondPage, organization.administrator, `/expenses/${expense?.id}`);
  await secondPage.getByRole("button", { name: "Receipt 1" }).click();
  await expect(secondPage.getByRole("dialog").getByAltText("Receipt")).toBeVisible();
  const download = secondPage.waitForEvent("download");
  await secondPage.getByRole("button", { name: "Share" }).click();

  expect((await download).suggestedFilename()).toBe("Receipt.jpg");
});
