import type { BranchKind } from "@/api/generated/types.gen";
import type { IconName } from "@/components/ui";
import type { Accent } from "@/theme";

export const BRANCH_KINDS: Record<BranchKind, { label: string; icon: IconName; accent: Accent }> = {
  store: { label: "Store", icon: "shopping-bag", accent: "orange" },
  location: { label: "Location", icon: "map-pin", accent: "pink" },
  department: { label: "Department", icon: "layers", accent: "violet" },
};
