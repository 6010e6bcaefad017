import { useState, type ReactNode } from "react";

import type { ImportColumn, ImportResult } from "@/api/generated/types.gen";
import { Badge, Picker, Row, RowGroup } from "@/components/ui";

type ColumnMappingProps = {
  result: ImportResult;
  /** The user's field for each column. It is newer than `result` while a preview loads. */
  chosenFields: (string | null)[] | null | undefined;
  onChange: (fields: (string | null)[]) => void;
};

function getColumnName(column: ImportColumn | undefined, index: number): string {
  return column?.header || `Column ${index + 1}`;
}

export function ColumnMapping({ result, chosenFields, onChange }: ColumnMappingProps): ReactNode {
  const { columns } = result;
  const fields = chosenFields ?? columns.map(({ field }) => field);
  const hasMissingField = result.errors.some(
    ({ code, field }) => code === "missing" && !fields.includes(field),
  );
  const [isExpanded, setIsExpanded] = useState(hasMissingField);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const options = result.fields.map(({ key, label }) => ({ value: key, label }));
  const usedColumns = [...columns.entries()].filter(([, { header, sample }]) => header || sample);
  const matchedNames = usedColumns
    .filter(([index]) => fields[index])
    .map(([index, column]) => getColumnName(column, index));

  // A field has one column, so choosing it here takes it from any other.
  const selectField = (key: string | null): void =>
    onChange(
      fields.map((field, index) => (index === editedIndex ? key : field === key ? null : field)),
    );

  return (
    <>
      <RowGroup>
        <Row
          title={`${matchedNames.length} of ${usedColumns.length} columns matched`}
          subtitle={isExpanded ? "Tap a column to change its field" : matchedNames.join(", ")}
          badge={<Badge label={isExpanded ? "Hide" : "Change"} tone="primary" />}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        {isExpanded &&
          usedColumns.map(([index, column]) => {
            const name = getColumnName(column, index);
            const fieldLabel =
              options.find(({ value }) => value === fields[index])?.label ?? "Ignored";
            return (
              <Row
                key={index}
                plain
                title={name}
                subtitle={column.sample}
                value={fieldLabel}
                accessibilityLabel={`${name}, ${fieldLabel}`}
                chevron
                onPress={() => setEditedIndex(index)}
              />
            );
          })}
      </RowGroup>
      {editedIndex !== null && (
        <Picker
          title={getColumnName(columns[editedIndex], editedIndex)}
          options={options}
          value={fields[editedIndex]}
          clearLabel="Ignore this column"
          onSelect={selectField}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
