import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { BudgetUsage } from "@/api/generated/types.gen";
import { BudgetBadges } from "@/components/budgets/budget-badges";
import { BudgetMeters } from "@/components/budgets/budget-meters";
import { Card, Icon, IconTile, Stack, Text, type IconName } from "@/components/ui";
import { listBudgetLabels } from "@/libs/budget-text";
import { getAccent, spacing } from "@/theme";

type ProjectCardProps = {
  projectId: string;
  name: string;
  icon?: IconName;
  description?: string;
  budget?: BudgetUsage;
};

export function ProjectCard(props: ProjectCardProps): ReactNode {
  const { projectId, name, icon = "briefcase", description, budget } = props;
  const labels = budget ? listBudgetLabels(budget) : [];
  return (
    <Card onPress={() => router.push(`/projects/${projectId}`)}>
      <Stack direction="row" align="center">
        <IconTile icon={icon} accent={getAccent(projectId)} />
        <View style={styles.text}>
          <Text variant="rowTitle" numberOfLines={2}>
            {name}
          </Text>
          {description ? (
            <Text variant="caption" color="secondaryText" numberOfLines={2}>
              {description}
            </Text>
          ) : null}
        </View>
        <Icon name="chevron-right" size={18} color="muted" />
      </Stack>
      {budget && <BudgetMeters budget={budget} />}
      {labels.length > 0 && (
        <Stack direction="row" gap={spacing.xs} wrap>
          <BudgetBadges labels={labels} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
