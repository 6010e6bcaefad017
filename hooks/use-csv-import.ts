import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { importCsv } from "@/api/csv";
import type { CsvEntity, ImportOptions, ImportResult } from "@/api/generated/types.gen";
import { decodeCsv, parseCsv, requireCsvSize, type CsvRows } from "@/libs/csv";
import type { Resource } from "@/sync/resources";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export interface CsvFile {
  /** Differs for each pick, since a corrected file keeps its name. */
  id: string;
  name: string;
  rows: CsvRows;
}

type WithProgress<Mutation> = Mutation & {
  /** From 0 to 1. Null until the work has started. */
  progress: number | null;
};

// Android's file providers report a CSV file under any of these types.
const CSV_MIME_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel"];

// An import of entries can also create projects, tasks, customers and lookups.
const IMPORTED_RESOURCES: Resource[] = [
  "expenses",
  "time",
  "projects",
  "tasks",
  "customers",
  "lookups",
  "fxRates",
];

/** Resolves to null when the user cancels the picker. */
export function usePickCsvFile(): WithProgress<UseMutationResult<CsvFile | null, Error, void>> {
  const { documentPicker, files, device } = useAdapters();
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useOnlineMutation({
    mutationFn: async () => {
      const file = await documentPicker.pickDocument(CSV_MIME_TYPES);
      if (file === null) return null;
      setProgress(0);
      requireCsvSize(await files.getByteCount(file.uri));
      const rows = await parseCsv(decodeCsv(await files.readBytes(file.uri)), setProgress);
      return { id: device.generateId(), name: file.name, rows };
    },
    onSettled: () => setProgress(null),
    gcTime: 0,
  });
  return { ...mutation, progress };
}

export function useImportPreviewQuery(
  entity: CsvEntity,
  file: CsvFile,
  options: ImportOptions,
): UseQueryResult<ImportResult> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["importPreview", entity, file.id, options],
    queryFn: ({ signal }) =>
      importCsv(api, { entity, rows: file.rows, dryRun: true, options }, { signal }),
    placeholderData: keepPreviousData,
    // Each fetch uploads the whole file, so only a changed option causes one.
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
    meta: { isTransient: true },
  });
}

export function useImportCsv(
  entity: CsvEntity,
  file: CsvFile,
): WithProgress<UseMutationResult<ImportResult, Error, ImportOptions>> {
  const api = useApiClient();
  const [progress, setProgress] = useState<number | null>(null);
  const mutation = useOnlineMutation({
    mutationFn: (options: ImportOptions) => {
      setProgress(0);
      return importCsv(
        api,
        { entity, rows: file.rows, dryRun: false, options },
        { onUploadProgress: (event) => setProgress(event.progress ?? 0) },
      );
    },
    invalidates: IMPORTED_RESOURCES,
    gcTime: 0,
  });
  return { ...mutation, progress };
}
