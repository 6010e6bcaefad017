import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/ui";
import { spacing } from "@/theme";

type FieldMessageProps = {
  error?: string;
  hint?: string;
  /** Aligns the message with a row inside a card. */
  inRow?: boolean;
};

export function FieldMessage({ error, hint, inRow = false }: FieldMessageProps): ReactNode {
  const message = error ?? hint;
  if (!message) return null;
  return (
    <Text
      role={error ? "alert" : undefined}
      aria-live="polite"
      variant="caption"
      color={error ? "danger" : "secondaryText"}
      style={inRow ? styles.inRow : styles.belowField}
    >
      {message}
    </Text>
  );
}

export function FieldLabel({ label }: { label: string }): ReactNode {
  return (
    <Text aria-hidden variant="captionStrong" color="secondaryText" style={styles.label}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.lg, paddingBottom: 6 },
  belowField: { paddingHorizontal: spacing.lg, paddingTop: 6 },
  inRow: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 10 },
});
