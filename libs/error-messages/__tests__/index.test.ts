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

test.each([
  ["session_ended", "You were signed out. Sign in again to continue."],
  ["invalid_token", "You were signed out. Sign in again to continue."],
  ["device_pending", "An administrator has to authorize this device first."],
  ["device_revoked", "An administrator removed this device's access."],
])("a call that is refused with %s says how access was lost", (code, expectedMessage) => {
  expect(getErrorMessage({ code })).toBe(expectedMessage);
});

test.each([
  ["not_grantable", "Only time and expenses can be approved."],
  ["date_out_of_range", "Choose a date from 1970 to 2099."],
  ["missing", "A required detail is missing."],
])("the schema's field code %s has its own sentence", (code, expectedMessage) => {
  const error = { code: "validation_failed", fields: [{ field: "value", code }] };

  expect(getErrorMessage(error)).toBe(expectedMessage);
});
