import type { ReactNode } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { TabDefinition } from "@/adapters/control-types";
import { useCan } from "@/hooks/use-current-user";
import { useTheme } from "@/theme";

export function TabNavigator(): ReactNode {
  const { TabBar } = useAdapters();
  const { colors } = useTheme();
  const can = useCan();

  const tabs: TabDefinition[] = [
    {
      routeName: "(home)",
      label: "Home",
      featherIcon: "home",
      systemIcon: { sf: { default: "house", selected: "house.fill" }, md: "home" },
      isHidden: false,
    },
    {
      routeName: "(time)",
      label: "Time",
      featherIcon: "clock",
      systemIcon: { sf: { default: "clock", selected: "clock.fill" }, md: "schedule" },
      isHidden: !can("time", "view"),
    },
    {
      routeName: "(expenses)",
      label: "Expenses",
      featherIcon: "credit-card",
      systemIcon: { sf: { default: "creditcard", selected: "creditcard.fill" }, md: "credit_card" },
      isHidden: !can("expense", "view"),
    },
    {
      routeName: "(projects)",
      label: "Projects",
      featherIcon: "briefcase",
      systemIcon: { sf: { default: "briefcase", selected: "briefcase.fill" }, md: "work" },
      isHidden: !can("project", "view"),
    },
    {
      routeName: "(more)",
      label: "More",
      featherIcon: "menu",
      systemIcon: { sf: "line.3.horizontal", md: "menu" },
      isHidden: false,
    },
  ];

  return (
    <TabBar
      tabs={tabs}
      colors={{
        active: colors.primary,
        inactive: colors.secondaryText,
        background: colors.card,
        indicator: colors.primaryTint,
      }}
    />
  );
}
