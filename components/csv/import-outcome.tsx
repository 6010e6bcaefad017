import { router } from "expo-router";
import type { ReactNode } from "react";

import type { CsvEntity, ImportResult } from "@/api/generated/types.gen";
import { Button, EmptyState } from "@/components/ui";
import type { CsvFile } from "@/hooks/use-csv-import";
import { useCan } from "@/hooks/use-current-user";
import { countFailedRows } from "@/libs/import-errors";
import { formatCount, formatInteger } from "@/libs/number-format";

import { CSV_ENTITIES, formatRecordCount } from "./csv-entities";
import { FailedRows } from "./failed-rows";

type ImportOutcomeProps = {
  entity: CsvEntity;
  file: CsvFile;
  result: ImportResult;
  onChooseFile: () => void;
};

function describeOutcome(result: ImportResult): string {
  const failedRowCount = countFailedRows(result);
  const sentences = [
    result.updatedCount > 0 &&
      `${formatInteger(result.createdCount)} added and ${formatInteger(result.updatedCount)} updated.`,
    result.unchangedCount > 0 && `${formatInteger(result.unchangedCount)} already here.`,
    failedRowCount > 0
      ? `${formatCount(failedRowCount, "row")} left out. Fix and import again: nothing is doubled.`
      : "No row was left out.",
  ];
  return sentences.filter(Boolean).join(" ");
}

export function ImportOutcome({
  entity,
  file,
  result,
  onChooseFile,
}: ImportOutcomeProps): ReactNode {
  const { plural, listHref } = CSV_ENTITIES[entity];
  const canView = useCan()(entity, "view");
  const viewAction = { label: `View ${plural}`, onPress: () => router.navigate(listHref) };
  const writeCount = result.createdCount + result.updatedCount;
  return (
    <>
      <EmptyState
        tone="success"
        icon="check"
        // A retry after a lost response finds every row already imported.
        title={
          writeCount > 0 ? `Imported ${formatRecordCount(entity, writeCount)}` : "Already imported"
        }
        message={describeOutcome(result)}
        action={canView ? viewAction : undefined}
      />
      <FailedRows file={file} result={result} />
      <Button variant="plain" label="Import another file" onPress={onChooseFile} />
    </>
  );
}
