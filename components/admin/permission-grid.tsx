import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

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

const COLUMN_WIDTH = 48;
const ENTITY_NAME_WIDTH = 84;
/** The action columns, with the screen's gutters and the row's padding. */
const FIXED_WIDTH = actionSchema.options.length * COLUMN_WIDTH + 3 * spacing.lg + spacing.md;

type PermissionGridProps = {
  permissions: Permission[];
  /** Without it the grid is read-only. */
  onChange?: (permissions: Permission[]) => void;
};

type PermissionCellProps = PermissionGridProps & {
  entity: Entity;
  action: Action;
  showsLabel: boolean;
};

function ActionLabel({ action }: { action: Action }): ReactNode {
  return (
    <Text
      variant="small"
      color="secondaryText"
      align="center"
      allowFontScaling={false}
      style={styles.actionLabel}
    >
      {ACTION_LABELS[action]}
    </Text>
  );
}

function PermissionCell(props: PermissionCellProps): ReactNode {
  const { permissions, onChange, entity, action, showsLabel } = props;
  if (!isGrantable(entity, action)) return <View style={styles.cell} />;

  const isGranted = getActions(permissions, entity).includes(action);
  const accessibility = {
    role: "checkbox",
    "aria-label": `${ACTION_LABELS[action]} ${ENTITY_LABELS[entity].toLowerCase()}`,
    "aria-checked": isGranted,
  } as const;
  const label = showsLabel && <ActionLabel action={action} />;
  if (!onChange) {
    return (
      <View accessible aria-disabled {...accessibility} style={styles.cell}>
        <Icon
          name={isGranted ? "check" : "minus"}
          size={18}
          color={isGranted ? "primary" : "muted"}
        />
        {label}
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
      {label}
    </Touchable>
  );
}

/** A table where it fits. Otherwise each entity's cells go below its name, with their own labels. */
export function PermissionGrid(props: PermissionGridProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isTable = width >= FIXED_WIDTH + ENTITY_NAME_WIDTH * fontScale;
  return (
    <RowGroup
      title="Permissions"
      footer="For time and expenses, View, Add, Edit and Delete cover a person's own entries. With Approve, or View on reports, they also see other people's. On reports, Add sends one to a customer and Edit marks work as invoiced."
    >
      {isTable && (
        <View aria-hidden style={[styles.tableRow, styles.header]}>
          {actionSchema.options.map((action) => (
            <ActionLabel key={action} action={action} />
          ))}
        </View>
      )}
      {entitySchema.options.map((entity) => (
        <View key={entity} style={isTable ? styles.tableRow : styles.stackedRow}>
          <Text style={isTable ? styles.tableName : styles.stackedName}>
            {ENTITY_LABELS[entity]}
          </Text>
          <View style={styles.cells}>
            {actionSchema.options.map((action) => (
              <PermissionCell
                key={action}
                {...props}
                entity={entity}
                action={action}
                showsLabel={!isTable}
              />
            ))}
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  tableRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  header: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  tableName: { flex: 1, paddingVertical: 6 },
  stackedRow: {
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  stackedName: { paddingLeft: spacing.md },
  cells: { flexDirection: "row", justifyContent: "space-between" },
  actionLabel: { width: COLUMN_WIDTH, fontSize: 11 },
  cell: {
    width: COLUMN_WIDTH,
    height: TOUCH_TARGET + 2,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
});
