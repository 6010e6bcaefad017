import { Children, isValidElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, useTheme } from "@/theme";

import { Separator } from "./separator";
import { Text } from "./text";

type GroupCellProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a card. A virtualized list draws a card from these, cell by cell. */
export function GroupCell({ isFirst, isLast, children }: GroupCellProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[{ backgroundColor: colors.card }, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Separator inset />}
      {children}
    </View>
  );
}

type RowGroupProps = { title?: string; footer?: string; children: ReactNode };

export function RowGroup({ title, footer, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <View>
      {title ? (
        <Text role="heading" variant="captionStrong" color="secondaryText" style={styles.title}>
          {title}
        </Text>
      ) : null}
      {rows.map((row, index) => (
        <GroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupCell>
      ))}
      {footer ? (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  title: { paddingHorizontal: spacing.lg, paddingVertical: 6, textTransform: "uppercase" },
  footer: { paddingHorizontal: spacing.lg, paddingTop: 6 },
});
