// The package's root module requires all 18 font files, so each weight has its own import.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import Feather from "@expo/vector-icons/Feather";
import type { TextStyle } from "react-native";

export const fontAssets = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Feather.font };

const REGULAR = "Inter_400Regular";
const SEMIBOLD = "Inter_600SemiBold";
const BOLD = "Inter_700Bold";

export const typography = {
  figure: { fontFamily: BOLD, fontSize: 36, lineHeight: 44, letterSpacing: -0.9 },
  pageTitle: { fontFamily: BOLD, fontSize: 32, lineHeight: 39, letterSpacing: -0.7 },
  title: { fontFamily: BOLD, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: BOLD, fontSize: 18, lineHeight: 23, letterSpacing: -0.3 },
  rowTitle: { fontFamily: SEMIBOLD, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontFamily: REGULAR, fontSize: 16, lineHeight: 20 },
  body: { fontFamily: REGULAR, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: SEMIBOLD, fontSize: 15, lineHeight: 20 },
  notice: { fontFamily: REGULAR, fontSize: 14, lineHeight: 19 },
  control: { fontFamily: SEMIBOLD, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: REGULAR, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 17 },
  small: { fontFamily: SEMIBOLD, fontSize: 12, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
