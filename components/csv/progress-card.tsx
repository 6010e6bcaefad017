import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { Card, ProgressBar, Stack, Text } from "@/components/ui";
import { useTheme } from "@/theme";

type ProgressCardProps = {
  title: string;
  message: string;
  /** From 0 to 1. Omitted for work whose progress is unknown. */
  fraction?: number;
};

export function ProgressCard({ title, message, fraction }: ProgressCardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Card large>
      <Stack direction="row" align="center" justify="space-between">
        <Text role="heading" variant="section">
          {title}
        </Text>
        <ActivityIndicator aria-label={title} color={colors.primary} />
      </Stack>
      {fraction !== undefined && (
        <ProgressBar label={`${title} progress`} segments={[{ fraction, color: colors.primary }]} />
      )}
      <Text color="secondaryText">{message}</Text>
    </Card>
  );
}
