import Feather from "@expo/vector-icons/Feather";
import { useIsFocused } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { PropsWithChildren } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ConsumedInset } from "@/adapters/consumed-inset";
import type { TabBarProps } from "@/adapters/control-types";
import { typography } from "@/theme";

const BAR_HEIGHT = 52;

// The browser keeps inactive tabs in the page, where a test would find their content too.
// They keep their layout, as on a phone: a list whose rows have no height mounts all of them.
function TabContent({ children }: PropsWithChildren) {
  return (
    <div style={{ display: "contents", visibility: useIsFocused() ? undefined : "hidden" }}>
      <ConsumedInset edge="bottom">{children}</ConsumedInset>
    </div>
  );
}

export function TabBar({ tabs, colors }: TabBarProps) {
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;
  return (
    <Tabs
      screenLayout={({ children }) => <TabContent>{children}</TabContent>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.active,
        tabBarInactiveTintColor: colors.inactive,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: typography.small.fontFamily, fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height, backgroundColor: colors.background },
      }}
    >
      {tabs.map((tab) => (
        <Tabs.Protected key={tab.routeName} guard={!tab.isHidden}>
          <Tabs.Screen
            name={tab.routeName}
            options={{
              title: tab.label,
              tabBarAccessibilityLabel: tab.label,
              tabBarIcon: ({ color }) => <Feather name={tab.featherIcon} size={22} color={color} />,
            }}
          />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
