import { useState, type ReactNode } from "react";

import type { CsvEntity, ImportOptions } from "@/api/generated/types.gen";
import {
  Banner,
  Button,
  EmptyState,
  QueryBoundary,
  Screen,
  Stack,
  TextButton,
  useConfirm,
  useOutcome,
} from "@/components/ui";
import { useImportCsv, useImportPreviewQuery, type CsvFile } from "@/hooks/use-csv-import";
import { getErrorDetails, getErrorMessage, getMessageForCode } from "@/libs/error-messages";

import { CSV_ENTITIES, formatRecordCount } from "./csv-entities";
import { findAmbiguousOption, FormatQuestion } from "./format-question";
import { ImportOutcome } from "./import-outcome";
import { ImportPreview } from "./import-preview";
import { ProgressCard } from "./progress-card";

type FileImportScreenProps = { entity: CsvEntity; file: CsvFile; onChooseFile: () => void };

/** Returns why the server refuses the file as a whole. Trying again would not help. */
function describeRefusal(error: unknown): string | null {
  const { code, status } = getErrorDetails(error);
  if (code === "too_large") return getMessageForCode("csv_too_large");
  return status === 413 || status === 422 ? getErrorMessage(error) : null;
}

export function FileImportScreen({ entity, file, onChooseFile }: FileImportScreenProps): ReactNode {
  const confirm = useConfirm();
  const { showSuccess } = useOutcome();
  const [options, setOptions] = useState<ImportOptions>({});
  const previewQuery = useImportPreviewQuery(entity, file, options);
  const importMutation = useImportCsv(entity, file);

  const layout = {
    title: `Import ${CSV_ENTITIES[entity].plural}`,
    subtitle: file.name,
    backLabel: "Back",
  };
  const preview = previewQuery.data;
  const writeCount = preview ? preview.createdCount + preview.updatedCount : 0;
  const recordsLabel = formatRecordCount(entity, writeCount);
  const changeOptions = (changes: ImportOptions): void => setOptions({ ...options, ...changes });

  async function startImport(): Promise<void> {
    const isConfirmed =
      !options.asHistory ||
      (await confirm({
        title: `Import ${recordsLabel} as history?`,
        message:
          "They count as approved right away, and the access log records that you chose this.",
        confirmLabel: "Import as history",
      }));
    if (isConfirmed)
      importMutation.mutate(options, { onSuccess: () => showSuccess("Import finished") });
  }

  if (importMutation.data) {
    return (
      <Screen {...layout}>
        <ImportOutcome
          entity={entity}
          file={file}
          result={importMutation.data}
          onChooseFile={onChooseFile}
        />
      </Screen>
    );
  }
  if (importMutation.isPending) {
    const fraction = importMutation.progress ?? 0;
    return (
      <Screen {...layout}>
        <ProgressCard
          title={fraction < 1 ? "Sending the file" : "Saving"}
          message={`Importing ${recordsLabel}. If the connection drops, you can safely try again.`}
          fraction={fraction}
        />
      </Screen>
    );
  }

  const actions = <TextButton label="Change file" onPress={onChooseFile} />;
  const ambiguousOption = findAmbiguousOption(previewQuery.error);
  if (ambiguousOption) {
    return (
      <Screen {...layout} actions={actions}>
        <FormatQuestion option={ambiguousOption} onAnswer={changeOptions} />
      </Screen>
    );
  }
  const refusal = describeRefusal(previewQuery.error);
  if (refusal) {
    return (
      <Screen {...layout}>
        <EmptyState
          tone="danger"
          icon="file"
          title="Can't import this file"
          message={refusal}
          action={{ label: "Choose another file", onPress: onChooseFile }}
        />
      </Screen>
    );
  }

  const footer = preview && (
    <Stack>
      {importMutation.error && (
        <Banner tone="danger" message={getErrorMessage(importMutation.error)} />
      )}
      {previewQuery.isPaused && <Banner icon="cloud-off" message={getMessageForCode("offline")} />}
      <Button
        label={writeCount > 0 ? `Import ${recordsLabel}` : "Nothing to import"}
        loading={previewQuery.isFetching}
        disabled={writeCount === 0 || previewQuery.isPlaceholderData}
        onPress={startImport}
      />
    </Stack>
  );
  return (
    <Screen {...layout} actions={actions} footer={footer}>
      <QueryBoundary
        query={previewQuery}
        skeleton={<ProgressCard title="Checking the rows" message="Nothing is saved yet." />}
      >
        {(result) => (
          <ImportPreview
            entity={entity}
            file={file}
            result={result}
            options={options}
            onChangeOptions={changeOptions}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
