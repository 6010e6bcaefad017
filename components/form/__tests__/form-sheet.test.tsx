import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { z } from "zod";

import { AdaptersContext } from "@/adapters/adapters-context";
import { ApiError, createOfflineError } from "@/api/errors";
import { createFakeAdapters } from "@/testing/fake-adapters";

import { amountTextSchema, DecimalField, FormModal, nameSchema, TextField, useZodForm } from "..";

jest.mock("@/libs/locale", () => ({
  getDeviceLocale: () => ({ languageTag: "de-DE", decimalSeparator: "," }),
}));

const schema = z.object({ name: nameSchema, amount: amountTextSchema });

function LimitForm(props: { onSave: () => Promise<void>; onClose: () => void }) {
  const form = useZodForm(schema, { name: "Meals", amount: "1.5" });
  return (
    <FormModal title="Limit" form={form} {...props}>
      <TextField control={form.control} name="name" label="Name" />
      <DecimalField control={form.control} name="amount" label="Amount" />
    </FormModal>
  );
}

function renderForm(onSave = jest.fn().mockResolvedValue(undefined)) {
  const adapters = createFakeAdapters();
  const onClose = jest.fn();
  render(
    <AdaptersContext value={adapters}>
      <LimitForm onSave={onSave} onClose={onClose} />
    </AdaptersContext>,
  );
  return { dialog: adapters.dialog, onSave, onClose };
}

async function pressButton(name: string): Promise<void> {
  const button = screen.getByRole("button", { name });
  await act(async () => fireEvent.press(button));
}

test("2,55 typed on a German phone is saved as 2.55", async () => {
  const { onSave } = renderForm();
  fireEvent.changeText(screen.getByLabelText("Amount"), "2,55");

  await pressButton("Save");

  expect(onSave).toHaveBeenCalledWith({ name: "Meals", amount: "2.55" });
});

test("a stored decimal is shown with the locale's comma", () => {
  renderForm();

  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1,5");
});

test("two taps on Save in the same frame save once", async () => {
  const { onSave } = renderForm();
  const saveButton = screen.getByRole("button", { name: "Save" });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(onSave).toHaveBeenCalledTimes(1);
});

test("a tap on Save while the sheet is closing saves nothing more", async () => {
  const { onSave } = renderForm();
  await pressButton("Save");

  await pressButton("Save");

  expect(onSave).toHaveBeenCalledTimes(1);
});

test("a blank required field gets a message and is not saved", async () => {
  const { onSave } = renderForm();
  fireEvent.changeText(screen.getByLabelText("Name"), "  ");

  await pressButton("Save");

  expect(screen.getByText("This is required.")).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test("a field error from the server appears with the input kept", async () => {
  const fields = [{ field: "name", code: "name_taken" }];
  const error = new ApiError({ code: "validation_failed", message: "Invalid", fields });
  renderForm(jest.fn().mockRejectedValue(error));
  fireEvent.changeText(screen.getByLabelText("Name"), "Travel");

  await pressButton("Save");

  expect(screen.getByText("That name is already in use.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Travel");
});

test("a save that failed offline can be repeated", async () => {
  const { onClose } = renderForm(jest.fn().mockRejectedValueOnce(createOfflineError()));
  await pressButton("Save");
  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();

  await pressButton("Save");

  expect(onClose).toHaveBeenCalledTimes(1);
});

test("Cancel keeps an edited form open when the user declines to discard", async () => {
  const { dialog, onClose } = renderForm();
  dialog.requestConfirmation.mockResolvedValue(false);
  fireEvent.changeText(screen.getByLabelText("Name"), "Travel");

  await pressButton("Cancel");

  expect(onClose).not.toHaveBeenCalled();
});

test("Cancel closes an unchanged form without a question", async () => {
  const { dialog, onClose } = renderForm();

  await pressButton("Cancel");

  expect(dialog.requestConfirmation).not.toHaveBeenCalled();
  expect(onClose).toHaveBeenCalledTimes(1);
});
