import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FieldLabel } from "@/components/form";
import { Card, IconTile, Touchable } from "@/components/ui";
import { radius, spacing, useTheme } from "@/theme";

import { LOOKUP_ICONS } from "./lookup-icon";

type IconGridProps = { value: string | null; onChange: (icon: string) => void };

export function IconGrid({ value, onChange }: IconGridProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label="Icon">
      <FieldLabel label="Icon" />
      <Card style={styles.grid}>
        {LOOKUP_ICONS.map(({ icon, accent, label }) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={label}
            aria-checked={icon === value}
            onPress={() => onChange(icon)}
            style={styles.target}
          >
            <View
              style={[styles.ring, { borderColor: icon === value ? colors.primary : colors.card }]}
            >
              <IconTile icon={icon} accent={accent} />
            </View>
          </Touchable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: spacing.sm },
  target: { width: "20%", alignItems: "center", paddingVertical: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: radius.card },
});
