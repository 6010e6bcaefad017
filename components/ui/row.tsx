import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { CheckMark } from "./check-mark";
import { Icon } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";
import { useHasLargeText } from "./use-has-large-text";

/** With less room than this for the title, the figure and badge move to a line of their own. */
const MINIMUM_TEXT_WIDTH = 96;

type RowContentProps = {
  title: string;
  /** Text, which may hold nested `Text` elements. */
  subtitle?: ReactNode;
  /** 0 shows every line. */
  subtitleLineLimit?: number;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  /** An amount or a duration at the end of the row. */
  figure?: ReactNode;
  badge?: ReactNode;
  chevron?: boolean;
  /** A regular-weight title, for menus and settings. */
  plain?: boolean;
  destructive?: boolean;
};

type RowFrameProps = {
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** Controls of their own, outside the row's press target. */
  leadingControl?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  accessibilityLabel?: string;
};

function RowContent(props: RowContentProps): ReactNode {
  const { title, subtitle, leading, value, figure, badge, chevron, plain, destructive } = props;
  const isStacked = useHasLargeText();
  const textStyle = value ? styles.textBesideValue : styles.text;
  const endAlignment = isStacked ? "left" : "right";
  return (
    <>
      {leading}
      <View style={isStacked ? styles.stack : styles.columns}>
        <View style={[styles.lines, !isStacked && textStyle]}>
          <Text
            variant={plain ? "label" : "rowTitle"}
            color={destructive ? "danger" : "text"}
            numberOfLines={isStacked ? undefined : 2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="caption"
              color="secondaryText"
              numberOfLines={isStacked ? undefined : (props.subtitleLineLimit ?? 3)}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text
            variant="label"
            color="secondaryText"
            align={endAlignment}
            style={!isStacked && styles.value}
          >
            {value}
          </Text>
        ) : null}
        {figure || badge ? (
          <View style={isStacked ? styles.stackedFigures : styles.figures}>
            {figure ? (
              <Text variant="rowTitle" align={endAlignment} tabular style={styles.figure}>
                {figure}
              </Text>
            ) : null}
            {badge}
          </View>
        ) : null}
      </View>
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={18} color="muted" />
        </View>
      )}
    </>
  );
}

/** A row's padding, press target and controls, for content that `Row` cannot lay out. */
export function RowFrame({
  selected,
  leadingControl,
  trailing,
  onPress,
  disabled,
  accessibilityLabel,
  compact,
  children,
}: RowFrameProps & { compact?: boolean; children: ReactNode }): ReactNode {
  const bodyStyle = [
    styles.body,
    compact && styles.compactBody,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailing) && styles.beforeControl,
  ];
  const content = (
    <>
      {selected !== undefined && <CheckMark checked={selected} />}
      {children}
    </>
  );
  return (
    <View style={styles.row}>
      {leadingControl ? <View style={styles.leadingControl}>{leadingControl}</View> : null}
      {onPress ? (
        <Touchable
          role={selected === undefined ? "button" : "checkbox"}
          aria-checked={selected}
          aria-label={accessibilityLabel}
          onPress={onPress}
          disabled={disabled}
          style={bodyStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

export function Row(props: RowContentProps & RowFrameProps): ReactNode {
  return (
    <RowFrame {...props} compact={props.plain && Boolean(props.leading)}>
      <RowContent {...props} />
    </RowFrame>
  );
}

type DetailRowProps = { label: string; value: string; onPress?: () => void };

export function DetailRow({ label, value, onPress }: DetailRowProps): ReactNode {
  return <Row plain title={label} value={value} onPress={onPress} chevron={Boolean(onPress)} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  compactBody: { minHeight: 45, paddingVertical: spacing.sm },
  afterControl: { paddingLeft: 0 },
  beforeControl: { paddingRight: spacing.xs },
  leadingControl: { paddingLeft: 5 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: 11 },
  columns: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  stack: { flex: 1, gap: spacing.xs },
  lines: { gap: 2 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_TEXT_WIDTH },
  textBesideValue: { maxWidth: "60%" },
  value: { flex: 1, minWidth: 0 },
  figure: { maxWidth: "100%" },
  stackedFigures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  figures: { alignItems: "flex-end", gap: 2, maxWidth: "100%", marginLeft: "auto" },
  chevron: { marginLeft: -2, marginRight: -2 },
});
