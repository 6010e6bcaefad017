import { Alert } from "react-native";

import { dialog } from "../dialog";

function openDialog() {
  const alert = jest.spyOn(Alert, "alert").mockImplementation();
  const answer = dialog.requestConfirmation({
    title: "Delete?",
    confirmLabel: "Delete",
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall ?? [];
  const findButton = (text: string) => buttons?.find((button) => button.text === text);
  return { answer, findButton, options };
}

test.each([
  ["Delete", true],
  ["Cancel", false],
])("pressing %s answers %s", async (text, expected) => {
  const { answer, findButton } = openDialog();

  findButton(text)?.onPress?.();

  expect(await answer).toBe(expected);
});

test("the back button answers false", async () => {
  const { answer, options } = openDialog();

  options?.onDismiss?.();

  expect(await answer).toBe(false);
});

test("a destructive confirmation is styled as such", () => {
  expect(openDialog().findButton("Delete")?.style).toBe("destructive");
});
