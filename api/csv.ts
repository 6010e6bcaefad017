import type { ApiClient, RequestOptions } from "./client";
import type {
  CsvEntity,
  CsvTable,
  ExportCsvData,
  ImportRequest,
  ImportResult,
} from "./generated/types.gen";
import { csvTableSchema, importResultSchema } from "./generated/zod.gen";

export type ExportFilter = ExportCsvData["query"];

export function importCsv(
  api: ApiClient,
  request: ImportRequest,
  options: Pick<RequestOptions, "signal" | "onUploadProgress">,
): Promise<ImportResult> {
  return api.post("/csv/import", importResultSchema, request, {
    ...options,
    isRepeatable: true,
    isLongRunning: true,
  });
}

export function exportCsv(api: ApiClient, filter: ExportFilter): Promise<CsvTable> {
  return api.get("/csv/export", csvTableSchema, filter, { isLongRunning: true });
}

export function getCsvTemplate(api: ApiClient, entity: CsvEntity): Promise<CsvTable> {
  return api.get("/csv/template", csvTableSchema, { entity });
}
