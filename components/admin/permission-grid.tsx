import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Action, Entity, Permission } from "@/api/generated/types.gen";
import { actionSchema, entitySchema } from "@/api/generated/zod.gen";
import { CheckMark, Icon, RowGroup, Text, Touchable } from "@/components/ui";
import {
  ACTION_LABELS,
  ENTITY_LABELS,
  getActions,
  isGrantable,
  togglePermission,
} from "@/libs/permissions";
import { spacing, TOUCH_TARGET } from "@/theme";

type PermissionGridProps = {
  permissions: Permission[];
  /** Without it the grid is read-only. */
  onChange?: (permissions: Permission[]) => void;
};

function PermissionCell(
  props: PermissionGridProps & { entity: Entity; action: Action },
): ReactNode {
  const { permissions, onChange, entity, action } = props;
  if (!isGrantable(entity, action)) return <View style={styles.cell} />;

  const isGranted = getActions(permissions, entity).includes(action);
  const label = `${ACTION_LABELS[action]} ${ENTITY_LABELS[entity].toLowerCase()}`;
  const accessibility = {
    role: "checkbox",
    "aria-label": label,
    "aria-checked": isGranted,
  } as const;
  if (!onChange) {
    return (
      <View accessible aria-disabled {...accessibility} style={styles.cell}>
        <Icon
          name={isGranted ? "check" : "minus"}
          size={18}
          color={isGranted ? "primary" : "muted"}
        />
      </View>
    );
  }
  return (
    <Touchable
      {...accessibility}
      onPress={() => onChange(togglePermission(permissions, entity, action))}
      style={styles.cell}
    >
      <CheckMark checked={isGranted} />
    </Touchable>
  );
}

export function PermissionGrid(props: PermissionGridProps): ReactNode {
  return (
    <RowGroup
      title="Permissions"
      footer="For time and expenses, all but Approve cover a person's own entries. Approve, or View on reports, shows other people's too."
    >
      <View aria-hidden style={[styles.row, styles.header]}>
        <View style={styles.entity} />
        <View style={styles.cells}>
          {actionSchema.options.map((action) => (
            <Text
              key={action}
              variant="small"
              color="secondaryText"
              align="center"
              allowFontScaling={false}
              style={styles.columnLabel}
            >
              {ACTION_LABELS[action]}
            </Text>
          ))}
        </View>
      </View>
      {entitySchema.options.map((entity) => (
        <View key={entity} style={styles.row}>
          <Text style={styles.entity}>{ENTITY_LABELS[entity]}</Text>
          <View style={styles.cells}>
            {actionSchema.options.map((action) => (
              <PermissionCell key={action} {...props} entity={entity} action={action} />
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const COLUMN_WIDTH = 48;

const styles = StyleSheet.create({
  // On a narrow screen the cells wrap below the entity's name and keep their full touch targets.
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  header: { paddingBottom: spacing.sm },
  entity: { flexGrow: 1, flexBasis: 84, paddingVertical: 6 },
  cells: { flexDirection: "row" },
  columnLabel: { width: COLUMN_WIDTH, paddingTop: spacing.md, fontSize: 11 },
  cell: {
    width: COLUMN_WIDTH,
    height: TOUCH_TARGET + 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
