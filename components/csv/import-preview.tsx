import type { ReactNode } from "react";

import type {
  CsvEntity,
  ImportOptions,
  ImportPreviewRow,
  ImportResult,
} from "@/api/generated/types.gen";
import {
  Badge,
  Banner,
  HeadlineCard,
  Row,
  RowGroup,
  SectionHeader,
  Stack,
  Text,
} from "@/components/ui";
import type { CsvFile } from "@/hooks/use-csv-import";
import { formatFullDate } from "@/libs/date-format";
import { formatDuration } from "@/libs/duration-format";
import { countFailedRows } from "@/libs/import-errors";
import { formatCount, formatInteger, formatMoney } from "@/libs/number-format";

import { ColumnMapping } from "./column-mapping";
import { formatRecordCount } from "./csv-entities";
import { FailedRows } from "./failed-rows";
import { ImportSettings } from "./import-settings";

type ImportPreviewProps = {
  entity: CsvEntity;
  file: CsvFile;
  result: ImportResult;
  options: ImportOptions;
  onChangeOptions: (changes: ImportOptions) => void;
};

function describeCounts(result: ImportResult): string {
  const failedRowCount = countFailedRows(result);
  const parts = [
    result.createdCount > 0 && `${formatInteger(result.createdCount)} new`,
    result.updatedCount > 0 && `${formatInteger(result.updatedCount)} to update`,
    result.unchangedCount > 0 && `${formatInteger(result.unchangedCount)} already here`,
    failedRowCount > 0 && `${formatCount(failedRowCount, "row")} with problems`,
  ];
  return parts.filter(Boolean).join(" · ") || "The file has a header and no rows.";
}

function describeTotalsLines(lineNumbers: number[]): string {
  return lineNumbers.length === 1
    ? `Line ${lineNumbers[0]} is a totals row, so it is skipped.`
    : `${formatInteger(lineNumbers.length)} totals rows are skipped, the first on line ${lineNumbers[0]}.`;
}

function PreviewRow({ row }: { row: ImportPreviewRow }): ReactNode {
  const { title, detail, date, amount, currency, minutes, isUpdate } = row;
  const money = amount && currency && formatMoney(amount, currency);
  return (
    <Row
      title={title}
      subtitle={[date && formatFullDate(date), detail].filter(Boolean).join(" · ")}
      figure={minutes === null ? money : formatDuration(minutes)}
      badge={isUpdate && <Badge label="Update" tone="primary" />}
    />
  );
}

export function ImportPreview(props: ImportPreviewProps): ReactNode {
  const { entity, file, result, options, onChangeOptions } = props;
  const writeCount = result.createdCount + result.updatedCount;
  const previewCount = result.previewRows.length;
  return (
    <>
      <HeadlineCard>
        <Stack gap={2}>
          <Text variant="captionStrong" color="onHeadlineSecondary">
            Ready to import
          </Text>
          <Text variant="title" color="onHeadline" tabular>
            {formatRecordCount(entity, writeCount)}
          </Text>
          <Text variant="caption" color="onHeadlineSecondary">
            {describeCounts(result)}
          </Text>
        </Stack>
      </HeadlineCard>
      {result.totalsLineNumbers.length > 0 && (
        <Banner message={describeTotalsLines(result.totalsLineNumbers)} />
      )}
      <ImportSettings
        entity={entity}
        result={result}
        options={options}
        onChange={onChangeOptions}
      />
      <ColumnMapping
        result={result}
        chosenFields={options.columns}
        onChange={(columns) => onChangeOptions({ columns })}
      />
      <FailedRows file={file} result={result} />
      {previewCount > 0 && (
        <SectionHeader
          title="Preview"
          detail={previewCount < writeCount ? `First ${previewCount}` : undefined}
        />
      )}
      <RowGroup>
        {result.previewRows.map((row, index) => (
          <PreviewRow key={index} row={row} />
        ))}
      </RowGroup>
    </>
  );
}
