import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing, TOUCH_TARGET, useTheme, type TextVariant } from "@/theme";

import { Icon } from "./icon";
import { goBack } from "./navigation";
import { Text } from "./text";
import { Touchable } from "./touchable";

const FLOATING_ACTION_CLEARANCE = 72;
const LONG_TITLE_LENGTH = 28;

export type ScreenLayoutProps = {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  subtitle?: string;
  /** Makes this a pushed screen, with a back button and its actions in a fixed bar. */
  backLabel?: string;
  actions?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
};

type LayoutProp = { layout: ScreenLayoutProps };

export function useContentPadding({ footer, floatingAction }: ScreenLayoutProps): ViewStyle {
  const insets = useSafeAreaInsets();
  const bottomClearance =
    (footer ? 0 : insets.bottom) + (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);
  return { paddingHorizontal: spacing.lg, paddingBottom: bottomClearance + spacing.xl };
}

function getTitleVariant({ title, subtitle, backLabel }: ScreenLayoutProps): TextVariant {
  if (title.length > LONG_TITLE_LENGTH) return "heading";
  return backLabel && subtitle ? "title" : "pageTitle";
}

export function ScreenHeading({ layout }: LayoutProp): ReactNode {
  const { title, eyebrow, subtitle, backLabel, actions } = layout;
  return (
    <View style={[styles.heading, !backLabel && styles.tabHeading]}>
      <View style={styles.headingText}>
        {eyebrow ? (
          <Text variant="captionStrong" color="secondaryText">
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant={getTitleVariant(layout)} maxFontSizeMultiplier={1.25}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="notice" color="secondaryText" style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {!backLabel && actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

export function ScreenFrame({ layout, children }: LayoutProp & { children: ReactNode }): ReactNode {
  const { backLabel, actions, footer, floatingAction } = layout;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      {backLabel ? (
        <View style={styles.navigationBar}>
          <Touchable aria-label="Back" onPress={goBack} style={styles.backButton}>
            <Icon name="chevron-left" size={26} color="primary" />
            <Text
              variant="label"
              color="primary"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.backLabel}
            >
              {backLabel}
            </Text>
          </Touchable>
          <View style={styles.actions}>{actions}</View>
        </View>
      ) : null}
      <View style={styles.fill}>
        {children}
        {floatingAction ? (
          <View style={[styles.floatingAction, { bottom: (footer ? 0 : insets.bottom) + 20 }]}>
            {floatingAction}
          </View>
        ) : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  navigationBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
  },
  backButton: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH_TARGET,
  },
  backLabel: { flexShrink: 1, paddingLeft: 2, paddingRight: spacing.sm },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingLeft: spacing.xs },
  tabHeading: { paddingTop: spacing.md },
  headingText: { flex: 1 },
  subtitle: { paddingTop: 2 },
  floatingAction: { position: "absolute", right: 20 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
