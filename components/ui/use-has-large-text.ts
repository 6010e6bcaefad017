import { useWindowDimensions } from "react-native";

const LARGE_FONT_SCALE = 1.5;

/** Whether the phone's text size is so large that texts go below each other, not side by side. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
