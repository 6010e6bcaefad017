import { useState, type ReactNode } from "react";

import type { ImportResult } from "@/api/generated/types.gen";
import { Badge, Button, Row, RowGroup, SectionHeader, useOutcome } from "@/components/ui";
import { useShareCsv } from "@/hooks/use-csv-export";
import type { CsvFile } from "@/hooks/use-csv-import";
import { buildFailedRows, describeRowError } from "@/libs/import-errors";
import { formatInteger } from "@/libs/number-format";

const INITIAL_ERROR_COUNT = 5;
const ERROR_COUNT_STEP = 50;
const MAX_CELL_LENGTH = 40;

function quoteCell(cell: string): string {
  return `“${cell.slice(0, MAX_CELL_LENGTH)}${cell.length > MAX_CELL_LENGTH ? "…" : ""}”`;
}

export function FailedRows({ file, result }: { file: CsvFile; result: ImportResult }): ReactNode {
  const shareCsv = useShareCsv();
  const { showError } = useOutcome();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ERROR_COUNT);
  const hiddenCount = result.errors.length - visibleCount;
  if (result.errors.length === 0) return null;

  const shareFailedRows = (): void => {
    const baseName = `${file.name.replace(/\.\w+$/, "")}-to-fix`;
    shareCsv(baseName, buildFailedRows(result, file.rows)).catch(showError);
  };

  return (
    <>
      <SectionHeader title="Problems" action={{ label: "Save as CSV", onPress: shareFailedRows }} />
      <RowGroup footer="Row 1 is the first below the header. The line is the number that your spreadsheet shows.">
        {result.errors.slice(0, visibleCount).map((error, index) => {
          const { columnName, cell, cause } = describeRowError(error, result, file.rows);
          return (
            <Row
              key={index}
              title={[`Row ${formatInteger(error.rowNumber)}`, columnName]
                .filter(Boolean)
                .join(" · ")}
              subtitle={cell ? `${quoteCell(cell)}: ${cause}` : cause}
              badge={<Badge label={`Line ${formatInteger(error.lineNumber)}`} tone="danger" />}
            />
          );
        })}
        {hiddenCount > 0 && (
          <Button
            variant="plain"
            label={`Show more (${formatInteger(hiddenCount)})`}
            onPress={() => setVisibleCount(visibleCount + ERROR_COUNT_STEP)}
          />
        )}
      </RowGroup>
    </>
  );
}
