import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getErrorDetails, getErrorMessage } from "@/libs/error-messages";
import { radius, spacing, TONE_COLORS, useTheme, type Tone } from "@/theme";

import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import type { Action } from "./text-button";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  tone?: Tone;
};

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = "primary",
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Card large style={styles.card}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon name={icon} size={32} color={foreground} />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondaryText" align="center">
        {message}
      </Text>
      {action && (
        <Button
          variant={tone === "primary" ? "primary" : "tinted"}
          style={styles.action}
          {...action}
        />
      )}
    </Card>
  );
}

export function NoResultsState({ onClear }: { onClear?: () => void }): ReactNode {
  return (
    <EmptyState
      tone="neutral"
      icon="search"
      title="No results"
      message="Nothing matches. Try other words or fewer filters."
      action={onClear && { label: "Clear filters", onPress: onClear }}
    />
  );
}

export function NoPermissionState(): ReactNode {
  return (
    <EmptyState
      tone="neutral"
      icon="lock"
      title="You don't have access"
      message="Your role doesn't include this. Ask an administrator if you need it."
    />
  );
}

export function OfflineState({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      tone="neutral"
      icon="cloud-off"
      title="You're offline"
      message="This will load as soon as you're connected again."
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { code, status } = getErrorDetails(error);
  if (code === "offline") return <OfflineState onRetry={onRetry} />;
  if (code === "permission_denied") return <NoPermissionState />;
  if (status === 404) {
    return (
      <EmptyState
        tone="neutral"
        icon="help-circle"
        title="Not found"
        message="It was deleted, or you no longer have access to it."
      />
    );
  }
  return (
    <EmptyState
      tone="danger"
      icon="alert-circle"
      title="Couldn't load this"
      message={getErrorMessage(error)}
      action={{ label: "Retry", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: 34,
    paddingBottom: spacing.xl,
  },
  circle: {
    width: 76,
    height: 76,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  action: { marginTop: spacing.md },
});
