import { useState, type ReactNode } from "react";

import type { CsvEntity } from "@/api/generated/types.gen";
import { Banner, EmptyState, IconTile, Row, RowGroup, Screen, useOutcome } from "@/components/ui";
import { useShareTemplate } from "@/hooks/use-csv-export";
import { usePickCsvFile, type CsvFile } from "@/hooks/use-csv-import";
import { CsvFileError } from "@/libs/csv";
import { getErrorMessage } from "@/libs/error-messages";

import { buildFileBaseName, CSV_ENTITIES } from "./csv-entities";
import { FileImportScreen } from "./file-import-screen";
import { ProgressCard } from "./progress-card";

const SOURCES: Partial<Record<CsvEntity, string>> = {
  expense: "Works with Harvest and Expensify exports.",
  time: "Works with Harvest, Clockify and Toggl exports.",
  fxRate: "Works with the European Central Bank's rate file.",
};

function describeReadError(error: Error): string {
  const lineNumber = error instanceof CsvFileError ? error.lineNumber : undefined;
  return lineNumber ? `Line ${lineNumber}: ${getErrorMessage(error)}` : getErrorMessage(error);
}

export function ImportScreen({ entity }: { entity: CsvEntity }): ReactNode {
  const { plural, importHint } = CSV_ENTITIES[entity];
  const { showError } = useOutcome();
  const [file, setFile] = useState<CsvFile | null>(null);
  const pickMutation = usePickCsvFile();
  const templateMutation = useShareTemplate(entity);

  const chooseFile = (): void =>
    pickMutation.mutate(undefined, {
      onSuccess: (pickedFile) => pickedFile && setFile(pickedFile),
      onError: () => setFile(null),
    });
  const shareTemplate = (): void =>
    templateMutation.mutate(buildFileBaseName(entity, "template"), { onError: showError });

  if (pickMutation.progress !== null) {
    return (
      <Screen title={`Import ${plural}`} backLabel="Back">
        <ProgressCard
          title="Reading the file"
          message="Nothing is saved yet."
          fraction={pickMutation.progress}
        />
      </Screen>
    );
  }
  if (file) {
    return <FileImportScreen key={file.id} entity={entity} file={file} onChooseFile={chooseFile} />;
  }
  return (
    <Screen title={`Import ${plural}`} backLabel="Back">
      {pickMutation.error && (
        <Banner tone="danger" message={describeReadError(pickMutation.error)} />
      )}
      <EmptyState
        icon="upload"
        title="Choose a CSV file"
        message={`Start with a header row. Each line needs ${importHint.toLowerCase()}.`}
        action={{ label: "Choose file", onPress: chooseFile, disabled: pickMutation.isPending }}
      />
      <RowGroup footer={SOURCES[entity]}>
        <Row
          title="Get an empty template"
          subtitle="Every column, ready to fill in"
          leading={<IconTile icon="file-text" accent="teal" />}
          chevron
          disabled={templateMutation.isPending}
          onPress={shareTemplate}
        />
      </RowGroup>
    </Screen>
  );
}
