import type { ComponentProps, ReactNode } from "react";

import { Row, RowMenu } from "@/components/ui";

type EditableRowProps = Omit<ComponentProps<typeof Row>, "trailing"> & {
  /** Runs on a press of the row and of the menu's Edit. Without it, the menu has no Edit. */
  onEdit?: () => void;
  /** The menu's entries after Edit. */
  actions: ComponentProps<typeof RowMenu>["actions"];
  /** Names the record for screen readers when `title` is not unique in its list. */
  menuSubject?: string;
};

/** A record in an administration or settings list, with its menu. */
export function EditableRow({
  onEdit,
  actions,
  menuSubject,
  ...rowProps
}: EditableRowProps): ReactNode {
  return (
    <Row
      onPress={onEdit}
      {...rowProps}
      trailing={
        <RowMenu
          label={`Actions for ${menuSubject ?? rowProps.title}`}
          actions={[onEdit && { label: "Edit", onPress: onEdit }, ...actions]}
        />
      }
    />
  );
}
