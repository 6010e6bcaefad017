import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { TextButton, type Action } from "./text-button";
import { Text } from "./text";

type SectionHeaderProps = { title: string; detail?: string; action?: Action };

export function SectionHeader({ title, detail, action }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="captionStrong" color="secondaryText" tabular>
          {detail}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <TextButton strong {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin pulls the header toward its card, inside a parent with a uniform gap.
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -10 },
});
