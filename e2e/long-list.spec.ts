import { expect, signIn, test } from "./support";
import { countRowsWhileScrolling, importNumberedRows } from "./support/long-list";

const ROW_COUNT = 500;

test("a long list keeps fewer than 50 rows mounted while it scrolls", async ({
  page,
  organization,
}) => {
  await importNumberedRows(organization.administrator, "expense", ROW_COUNT);
  await signIn(page, organization.administrator, "/expenses");

  const mountedRowCounts = await countRowsWhileScrolling(page, ROW_COUNT);

  expect(Math.max(...mountedRowCounts)).toBeLessThan(50);
});
