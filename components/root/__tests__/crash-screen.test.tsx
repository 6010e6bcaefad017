import { screen } from "@testing-library/react-native";

import { createFakeAdapters } from "@/testing/fake-adapters";
import { pressButton } from "@/testing/interactions";
import { renderApp } from "@/testing/render";

async function renderCrashingApp() {
  jest.spyOn(console, "error").mockImplementation();
  const adapters = createFakeAdapters();
  const { TabBar } = adapters;
  const fault = { isActive: true };
  const FaultyTabBar = (props: Parameters<typeof TabBar>[0]) => {
    if (fault.isActive) throw new Error("Render failed");
    return <TabBar {...props} />;
  };
  await renderApp({ adapters: { ...adapters, TabBar: FaultyTabBar } });
  return fault;
}

test("a render error shows a message in place of its own text", async () => {
  await renderCrashingApp();

  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  expect(screen.queryByText(/Render failed/)).toBeNull();
});

test("Try again returns to the app", async () => {
  const fault = await renderCrashingApp();
  fault.isActive = false;

  await pressButton("Try again");

  expect(screen.getByRole("heading", { name: "Hi, Maya" })).toBeOnTheScreen();
});
