import Feather from "@expo/vector-icons/Feather";
import { useState } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, Text } from "react-native";

import type { MenuItem, MenuProps } from "@/adapters/control-types";
import { radius, spacing, TOUCH_TARGET, typography, useTheme } from "@/theme";

export function Menu({ label, items, style, children }: MenuProps) {
  const { colors } = useTheme();
  const [top, setTop] = useState<number | null>(null);

  function openMenu(trigger: HTMLElement) {
    const maximumTop = window.innerHeight - (items.length + 1) * TOUCH_TARGET;
    setTop(Math.max(0, Math.min(trigger.getBoundingClientRect().bottom, maximumTop)));
  }

  function selectItem(item: MenuItem) {
    setTop(null);
    item.onSelect();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-haspopup="menu"
        onPress={(event) => openMenu(event.currentTarget as unknown as HTMLElement)}
        style={style}
      >
        {children}
      </Pressable>
      {top !== null && (
        <Modal transparent aria-label={label} onRequestClose={() => setTop(null)}>
          <div onClick={() => setTop(null)} style={{ position: "absolute", inset: 0 }} />
          <ScrollView role="menu" style={[styles.menu, { top, backgroundColor: colors.card }]}>
            {items.map((item) => (
              <Pressable
                key={item.title}
                role="menuitem"
                onPress={() => selectItem(item)}
                style={styles.item}
              >
                <Text
                  style={[
                    typography.label,
                    { color: colors[item.isDestructive ? "danger" : "text"] },
                  ]}
                >
                  {item.title}
                </Text>
                {item.isSelected && (
                  <Feather name="check" size={18} color={colors.text} aria-hidden />
                )}
              </Pressable>
            ))}
          </ScrollView>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    position: "absolute",
    right: spacing.lg,
    width: 240,
    maxHeight: "100%",
    borderRadius: radius.card,
    boxShadow: "0 8px 32px #0004, 0 0 0 1px #8883",
  },
  item: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
  },
});
