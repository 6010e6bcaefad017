import { screen } from "@testing-library/react-native";

import { renderScreen } from "@/testing/render";

import { ApprovalStateBadge } from "../approval-state-badge";

it.each([
  ["approved", "Imported"],
  ["draft", "Draft"],
] as const)("labels an import in state %s as %s", async (state, label) => {
  await renderScreen(<ApprovalStateBadge imported state={state} />);

  expect(screen.getByText(label)).toBeOnTheScreen();
});
