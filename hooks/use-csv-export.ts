import type { UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { exportCsv, getCsvTemplate, type ExportFilter } from "@/api/csv";
import type { CsvEntity } from "@/api/generated/types.gen";
import { writeCsv, type CsvRows } from "@/libs/csv";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

/** Returns a function that writes rows to `<baseName>.csv` and opens the share sheet. */
export function useShareCsv(): (baseName: string, rows: CsvRows) => Promise<void> {
  const { files, share } = useAdapters();
  return async (baseName, rows) =>
    share.shareFile(await files.writeTemporaryFile(`${baseName}.csv`, "text/csv", writeCsv(rows)));
}

type ExportRequest = { filter: ExportFilter; baseName: string };

/** Resolves to the record count. Nothing is shared when it is 0. */
export function useExportCsv(): UseMutationResult<number, Error, ExportRequest> {
  const api = useApiClient();
  const shareCsv = useShareCsv();
  return useOnlineMutation({
    mutationFn: async ({ filter, baseName }: ExportRequest) => {
      const { header, rows } = await exportCsv(api, filter);
      if (rows.length > 0) await shareCsv(baseName, [header, ...rows]);
      return rows.length;
    },
  });
}

export function useShareTemplate(entity: CsvEntity): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  const shareCsv = useShareCsv();
  return useOnlineMutation({
    mutationFn: async (baseName: string) => {
      const { header } = await getCsvTemplate(api, entity);
      await shareCsv(baseName, [header]);
    },
  });
}
