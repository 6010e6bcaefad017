import { renderHook } from "@testing-library/react-native";
import type { PropsWithChildren } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { AdaptersContext } from "@/adapters/adapters-context";
import { createFakeAdapters } from "@/testing/fake-adapters";

import { useOutcome } from "../use-outcome";

function Wrapper({ children }: PropsWithChildren) {
  return <AdaptersContext value={createFakeAdapters()}>{children}</AdaptersContext>;
}

test("an outcome is announced on iOS, which has no live regions", () => {
  jest.useFakeTimers();
  const { result } = renderHook(useOutcome, { wrapper: Wrapper });

  result.current.showSuccess("Saved");

  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
  expect(announcements).toEqual(Platform.OS === "ios" ? [["Saved"]] : []);
});
