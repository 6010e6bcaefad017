import { isIconName, type IconName } from "@/components/ui";
import type { Accent } from "@/theme";

type LookupIcon = { icon: IconName; accent: Accent };

/** The icons that an expense type can have, with the names that screen readers give them. */
export const LOOKUP_ICONS: (LookupIcon & { label: string })[] = [
  { icon: "coffee", accent: "orange", label: "Cup" },
  { icon: "map", accent: "violet", label: "Map" },
  { icon: "package", accent: "teal", label: "Package" },
  { icon: "moon", accent: "pink", label: "Moon" },
  { icon: "navigation", accent: "blue", label: "Arrow" },
  { icon: "monitor", accent: "violet", label: "Monitor" },
  { icon: "truck", accent: "orange", label: "Truck" },
  { icon: "tool", accent: "teal", label: "Wrench" },
  { icon: "shopping-bag", accent: "pink", label: "Shopping bag" },
  { icon: "phone", accent: "blue", label: "Phone" },
  { icon: "printer", accent: "teal", label: "Printer" },
  { icon: "book-open", accent: "blue", label: "Book" },
  { icon: "gift", accent: "pink", label: "Gift" },
  { icon: "users", accent: "violet", label: "People" },
  { icon: "zap", accent: "orange", label: "Lightning" },
  { icon: "home", accent: "blue", label: "House" },
  { icon: "heart", accent: "pink", label: "Heart" },
  { icon: "mail", accent: "orange", label: "Envelope" },
  { icon: "wifi", accent: "teal", label: "Wi-Fi" },
  { icon: "tag", accent: "gray", label: "Tag" },
];

export function getLookupIcon(iconName: string | null | undefined): LookupIcon {
  const icon = iconName && isIconName(iconName) ? iconName : "tag";
  return { icon, accent: LOOKUP_ICONS.find((entry) => entry.icon === icon)?.accent ?? "gray" };
}
