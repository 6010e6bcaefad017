import { Stack } from "expo-router";
import type { ReactNode } from "react";

/** Every tab has its own stack of the screens in this directory. */
export default function TabStackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
