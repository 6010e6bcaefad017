import { MenuView, type MenuAction } from "@expo/ui/community/menu";
import { useState } from "react";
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
  const [width, setWidth] = useState<number>();
  const menu = (
    <MenuView
      actions={items.map(buildAction)}
      colorScheme={useColorScheme()}
      onPressAction={({ nativeEvent }) => items[Number(nativeEvent.event)]?.onSelect()}
    >
      <View accessible role="button" aria-label={label} style={{ width }}>
        {children}
      </View>
    </MenuView>
  );
  if (!style) return menu;

  // MenuView takes the size of its trigger, so a flexible width has to be measured outside it.
  return (
    <View style={style} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {menu}
    </View>
  );
}
