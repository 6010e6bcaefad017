import { MenuView, type MenuAction } from "@expo/ui/community/menu";
import { useColorScheme, View } from "react-native";

import type { MenuItem, MenuProps } from "../control-types";

function buildAction(item: MenuItem, index: number): MenuAction {
  return {
    id: String(index),
    title: item.title,
    state: item.isSelected ? "on" : undefined,
    attributes: { destructive: item.isDestructive },
  };
}

export function Menu({ label, items, style, children }: MenuProps) {
  return (
    <MenuView
      actions={items.map(buildAction)}
      colorScheme={useColorScheme()}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      {/* MenuView sizes itself to this view, so the style belongs here. */}
      <View accessible role="button" aria-label={label} style={style}>
        {children}
      </View>
    </MenuView>
  );
}
