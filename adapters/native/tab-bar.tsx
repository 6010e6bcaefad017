import { NativeTabs } from "expo-router/unstable-native-tabs";
import { Platform } from "react-native";

import { ConsumedInset } from "../consumed-inset";
import type { TabBarProps } from "../control-types";

// iOS draws content under the bar and includes the bar in the bottom inset, which screens apply
// themselves. Android ends the content above the bar, so no bottom inset remains.
export function TabBar({ tabs, colors }: TabBarProps) {
  const isAndroid = Platform.OS === "android";
  const navigator = (
    <NativeTabs
      tintColor={colors.active}
      iconColor={{ default: colors.inactive, selected: colors.active }}
      backgroundColor={colors.background}
      indicatorColor={colors.indicator}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map((tab) => (
        <NativeTabs.Trigger
          key={tab.routeName}
          name={tab.routeName}
          hidden={tab.isHidden}
          disableAutomaticContentInsets={!isAndroid}
        >
          <NativeTabs.Trigger.Label>{tab.label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon {...tab.systemIcon} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
  return isAndroid ? <ConsumedInset edge="bottom">{navigator}</ConsumedInset> : navigator;
}
