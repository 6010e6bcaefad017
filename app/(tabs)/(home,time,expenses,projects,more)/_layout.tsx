import { Stack } from "expo-router";
import type { ReactNode } from "react";

// The anchor is a tab's first screen, and the screen below one that a link opens.
export const unstable_settings = {
  home: { anchor: "index" },
  time: { anchor: "time" },
  expenses: { anchor: "expenses/index" },
  projects: { anchor: "projects/index" },
  more: { anchor: "more" },
};

/** Every tab has its own stack of the screens in this directory. */
export default function TabStackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
