import { DMSans_400Regular } from "@expo-google-fonts/dm-sans/400Regular";
import { DMSans_600SemiBold } from "@expo-google-fonts/dm-sans/600SemiBold";
import { SourceSerif4_400Regular } from "@expo-google-fonts/source-serif-4/400Regular";
import { SourceSerif4_600SemiBold } from "@expo-google-fonts/source-serif-4/600SemiBold";

import type { ReportFont } from "@/api/generated/types.gen";

import { fontAssets } from "./typography";

/** The asset modules of the two weights that a report uses. */
export const REPORT_FONTS: Record<ReportFont, { name: string; regular: number; semibold: number }> =
  {
    inter: {
      name: "Inter",
      regular: fontAssets.Inter_400Regular,
      semibold: fontAssets.Inter_600SemiBold,
    },
    dmSans: { name: "DM Sans", regular: DMSans_400Regular, semibold: DMSans_600SemiBold },
    sourceSerif: {
      name: "Source Serif",
      regular: SourceSerif4_400Regular,
      semibold: SourceSerif4_600SemiBold,
    },
  };
