import { getErrorMessage } from "..";

test("the server's own message is never shown", () => {
  expect(getErrorMessage({ code: "new_code", message: "KeyError: 'id'" })).toBe(
    "Something went wrong. Please try again.",
  );
});

test("a field's code is more specific than the response's code", () => {
  const error = { code: "validation_failed", fields: [{ field: "name", code: "name_taken" }] };

  expect(getErrorMessage(error)).toBe("That name is already in use.");
});
