import { act, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";
import { toast } from "sonner-native";

import { pressButton } from "@/testing/interactions";
import { renderApp } from "@/testing/render";

async function showToastOverPicker(): Promise<void> {
  await renderApp({ url: "/profile" });
  await pressButton(/^Appearance/);
  act(() => void toast.error("Not saved"));
}

test("a toast appears inside the open modal", async () => {
  await showToastOverPicker();

  expect(within(screen.UNSAFE_getByType(Modal)).getByText("Not saved")).toBeOnTheScreen();
});

test("a toast stays when the modal closes", async () => {
  await showToastOverPicker();

  await pressButton("Cancel");

  expect(screen.getByText("Not saved")).toBeOnTheScreen();
});
