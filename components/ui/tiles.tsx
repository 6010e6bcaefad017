import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

type StatTileProps = { label: string; value: string; detail?: string; onPress?: () => void };

export function StatTile({ label, value, detail, onPress }: StatTileProps): ReactNode {
  return (
    <Card onPress={onPress} style={styles.statTile}>
      <Text variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      <Text variant="section" tabular>
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color="secondaryText">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

type ActionTileProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
};

export function ActionTile({ icon, label, ...pressProps }: ActionTileProps): ReactNode {
  return (
    <Card {...pressProps} style={styles.actionTile}>
      <Icon name={icon} size={22} color="primary" />
      <Text variant="control" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  statTile: { flex: 1, gap: 2, paddingVertical: 14 },
  actionTile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
