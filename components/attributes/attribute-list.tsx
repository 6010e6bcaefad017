import type { ReactNode } from "react";

import type { CustomAttribute } from "@/api/generated/types.gen";
import { EditableRow } from "@/components/admin/editable-row";
import {
  Badge,
  EmptyState,
  IconButton,
  IconTile,
  ListScreen,
  useConfirmedAction,
  useEditor,
} from "@/components/ui";
import {
  useCustomAttributesQuery,
  useDeactivateCustomAttribute,
} from "@/hooks/use-custom-attributes";

import { AttributeForm } from "./attribute-form";
import { ATTRIBUTE_ENTITY_LABELS, ATTRIBUTE_TYPES } from "./attribute-labels";

export function AttributeList(): ReactNode {
  const query = useCustomAttributesQuery();
  const deactivateAttribute = useDeactivateCustomAttribute();
  const runConfirmed = useConfirmedAction();
  const editor = useEditor<CustomAttribute>();
  const addAction = { label: "Add attribute", onPress: editor.add };
  const attributes = Object.keys(ATTRIBUTE_ENTITY_LABELS).flatMap(
    (entity) => query.data?.filter((attribute) => attribute.entity === entity) ?? [],
  );

  const removeAttribute = ({ id, name }: CustomAttribute): Promise<boolean> =>
    runConfirmed({
      title: `Remove ${name} from forms?`,
      message: "Records keep the values they have, and you can turn it back on.",
      confirmLabel: "Remove",
      run: () => deactivateAttribute.mutateAsync(id),
      successMessage: `${name} removed from forms`,
    });

  const renderAttribute = (attribute: CustomAttribute): ReactNode => {
    const { label, icon, accent } = ATTRIBUTE_TYPES[attribute.type];
    return (
      <EditableRow
        title={attribute.name}
        subtitle={attribute.choices.join(", ") || label}
        leading={<IconTile icon={icon} accent={accent} />}
        badge={!attribute.active && <Badge label="Inactive" />}
        onEdit={() => editor.edit(attribute)}
        actions={[
          attribute.active && {
            label: "Remove",
            destructive: true,
            onPress: () => removeAttribute(attribute),
          },
        ]}
      />
    );
  };

  return (
    <>
      <ListScreen
        title="Custom attributes"
        subtitle="Your own fields for forms, filters and reports."
        backLabel="Settings"
        actions={<IconButton icon="plus" variant="tinted" {...addAction} />}
        query={query}
        items={attributes}
        getKey={(attribute) => attribute.id}
        getSection={(attribute) => ({ title: ATTRIBUTE_ENTITY_LABELS[attribute.entity] })}
        renderItem={renderAttribute}
        empty={
          <EmptyState
            icon="sliders"
            title="No attributes yet"
            message="Track what matters to you, such as a purchase order or a cost center."
            action={addAction}
          />
        }
      />
      {editor.isOpen && <AttributeForm attribute={editor.record} onClose={editor.close} />}
    </>
  );
}
