import { buildCurrentUser, buildOrganization } from "@/testing/account-factories";
import { buildTimeEntry } from "@/testing/time-factories";

import { getEntryAbilities } from "../entry-abilities";

const importedEntry = buildTimeEntry({ userId: "colleague", state: "approved", imported: true });

test.each([
  ["an Administrator can delete imported time", true, null, true],
  ["another role cannot delete imported time", false, null, false],
  ["imported time cannot be deleted once it is locked", true, "2026-03-31", false],
])("%s", (_title, isAdministrator, lockDate, expected) => {
  const organization = buildOrganization({ lockDate });
  const currentUser = buildCurrentUser({ isAdministrator, organization });

  expect(getEntryAbilities(importedEntry, currentUser, () => true).canDelete).toBe(expected);
});
