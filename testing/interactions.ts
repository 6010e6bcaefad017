import { fireEvent, screen } from "@testing-library/react-native";

import { FAKE_PASSWORD } from "./fake-accounts";
import { advanceTime } from "./render";

/** Presses a button and waits for the requests that it starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole("button", { name }));
  await advanceTime(0);
}

export async function submitSignIn(password = FAKE_PASSWORD): Promise<void> {
  fireEvent.changeText(screen.getByLabelText("Email"), "maya@example.com");
  fireEvent.changeText(screen.getByLabelText("Password"), password);
  await pressButton("Sign in");
}
