import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import {
  Button,
  ProgressBar,
  RowGroup,
  Stack,
  Text,
  Touchable,
  useHasLargeText,
} from "@/components/ui";
import { formatInteger, formatPercent } from "@/libs/number-format";
import { getAccent, spacing, useTheme } from "@/theme";

import type { Share } from "./breakdown-model";

const COLLAPSED_COUNT = 6;

function ShareRow({ share, onPress }: { share: Share; onPress: () => void }): ReactNode {
  const { accents } = useTheme();
  const isStacked = useHasLargeText();
  const percent = formatPercent(share.fraction);
  return (
    <Touchable
      aria-label={`${share.name}, ${share.valueText}, ${percent}`}
      onPress={onPress}
      style={styles.row}
    >
      <Stack direction="row" align="baseline" gap={spacing.sm} wrap>
        <Text
          variant="bodyStrong"
          numberOfLines={2}
          style={isStacked ? styles.stackedName : styles.name}
        >
          {share.name}
        </Text>
        <Stack direction="row" align="baseline" gap={spacing.sm} wrap style={styles.figures}>
          <Text variant="bodyStrong" tabular>
            {share.valueText}
          </Text>
          <Text
            variant="caption"
            color="secondaryText"
            align="right"
            tabular
            style={styles.percent}
          >
            {percent}
          </Text>
        </Stack>
      </Stack>
      <ProgressBar
        label={`Share of ${share.name}`}
        segments={[{ fraction: share.fraction, color: accents[getAccent(share.id)].solid }]}
      />
    </Touchable>
  );
}

type ShareListProps = { shares: Share[]; onOpen: (share: Share) => void };

export function ShareList({ shares, onOpen }: ShareListProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleShares = isExpanded ? shares : shares.slice(0, COLLAPSED_COUNT);
  return (
    <RowGroup>
      {visibleShares.map((share) => (
        <ShareRow key={share.id} share={share} onPress={() => onOpen(share)} />
      ))}
      {visibleShares.length < shares.length && (
        <Button
          variant="plain"
          label={`Show all ${formatInteger(shares.length)}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // With a minimum width, a very long figure moves below the name and does not squeeze it.
  name: { flex: 1, minWidth: 96 },
  stackedName: { width: "100%" },
  figures: { maxWidth: "100%" },
  percent: { minWidth: 40 },
});
