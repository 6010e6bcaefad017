import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { TOUCH_TARGET } from "@/theme";

import { Icon } from "./icon";

export type MenuAction = { label: string; destructive?: boolean; onPress: () => void };

type RowMenuProps = {
  label: string;
  /** Falsy entries are skipped, so that a caller can write `canEdit && { ... }`. */
  actions: (MenuAction | false | null | undefined)[];
  /** Draws the trigger in the primary color, for a screen's header. */
  prominent?: boolean;
};

export function RowMenu({ label, actions, prominent = false }: RowMenuProps): ReactNode {
  const { Menu } = useAdapters();
  const items = actions.flatMap((action) =>
    action
      ? [{ title: action.label, isDestructive: action.destructive, onSelect: action.onPress }]
      : [],
  );
  if (items.length === 0) return null;

  return (
    <View style={!prominent && styles.inRow}>
      <Menu label={label} items={items}>
        <View style={styles.trigger}>
          <Icon name="more-horizontal" size={22} color={prominent ? "primary" : "secondaryText"} />
        </View>
      </Menu>
    </View>
  );
}

const styles = StyleSheet.create({
  // The glyph is half as wide as its touch target, so the target takes some of the row's padding.
  inRow: { marginRight: -8 },
  trigger: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
