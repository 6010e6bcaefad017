import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radius, spacing, useTheme } from "@/theme";

import { Touchable } from "./touchable";

type CardProps = {
  large?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({
  large,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const cardStyle = [styles.card, large && styles.large, { backgroundColor: colors.card }, style];
  const Container = onPress ? Touchable : View;
  return (
    <Container aria-label={accessibilityLabel} style={cardStyle} {...(onPress && { onPress })}>
      {children}
    </Container>
  );
}

/** The one filled card of a screen. Its text uses `onHeadline` and `onHeadlineSecondary`. */
export function HeadlineCard({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const boxShadow = `0 8px 20px ${colors.headlineShadow}`;
  return (
    <Card large style={{ backgroundColor: colors.headline, boxShadow }}>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
  large: { padding: 20, borderRadius: radius.headline },
});
