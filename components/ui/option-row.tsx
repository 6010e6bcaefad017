import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { CheckMark } from "./check-mark";
import { ColorBar } from "./color-bar";
import { Icon, IconTile } from "./icon";
import type { PickerOption } from "./picker-options";
import { Text } from "./text";
import { Touchable } from "./touchable";

type OptionRowProps = {
  option: Omit<PickerOption, "value">;
  role: "radio" | "checkbox";
  checked: boolean;
  onPress: () => void;
};

export function OptionRow({ option, role, checked, onPress }: OptionRowProps): ReactNode {
  const { label, detail, icon, accent } = option;
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={styles.row}>
      {icon && <IconTile filled icon={icon} accent={accent ?? "gray"} />}
      {!icon && accent && <ColorBar accent={accent} />}
      <View style={styles.text}>
        <Text variant="label">{label}</Text>
        {detail ? (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </View>
      {role === "checkbox" && <CheckMark checked={checked} />}
      {role === "radio" && checked && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
