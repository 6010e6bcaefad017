import {
  keepPreviousData,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import {
  emailReport,
  getProgressSchedule,
  listDeliveries,
  previewProgressUpdate,
  recordMailAppDelivery,
  sendProgressUpdate,
  updateProgressSchedule,
} from "@/api/deliveries";
import { uploadFile } from "@/api/files";
import type {
  Delivery,
  ProgressSchedule,
  ProgressScheduleInput,
  ProgressUpdateCreate,
  ProgressUpdatePreview,
} from "@/api/generated/types.gen";
import type { DateRange } from "@/libs/date-range";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";
import type { PrintableReport } from "./use-report-document";

export function useDeliveriesQuery(projectId: string): PagedQuery<Delivery> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ["deliveries", "list", projectId],
    fetchPage: (cursor) => listDeliveries(api, projectId, cursor),
  });
}

/** One id per open form, so that sending again after a lost response emails the customer once. */
function useDeliveryId(): string {
  const { device } = useAdapters();
  const [id] = useState(() => device.generateId());
  return id;
}

/** Prints the report, uploads it and has the server email it. The variable is the message. */
export function useEmailReport(
  projectId: string,
  { report, pdfOptions }: PrintableReport,
): UseMutationResult<Delivery, Error, string> {
  const api = useApiClient();
  const { device, files, print } = useAdapters();
  const id = useDeliveryId();
  const { startDate, endDate } = report;
  return useOnlineMutation({
    mutationFn: async (message: string) => {
      const pdf = await print.createPdf(pdfOptions);
      const fileKey = await uploadFile(api, files, pdf, { key: device.generateId() });
      return emailReport(api, projectId, { id, fileKey, message, startDate, endDate });
    },
    invalidates: ["deliveries"],
  });
}

type MailAppDelivery = DateRange & { projectId: string };

export function useRecordMailAppDelivery(): UseMutationResult<Delivery, Error, MailAppDelivery> {
  const api = useApiClient();
  const { device } = useAdapters();
  return useOnlineMutation({
    mutationFn: ({ projectId, ...period }: MailAppDelivery) =>
      recordMailAppDelivery(api, projectId, { id: device.generateId(), ...period }),
    invalidates: ["deliveries"],
  });
}

export function useProgressUpdatePreviewQuery(
  projectId: string,
  update: ProgressUpdateCreate,
): UseQueryResult<ProgressUpdatePreview> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["tasks", "progressUpdate", projectId, update],
    queryFn: () => previewProgressUpdate(api, projectId, update),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { dependsOn: ["time", "projects", "customers", "branding"], isTransient: true },
  });
}

export function useSendProgressUpdate(
  projectId: string,
): UseMutationResult<Delivery, Error, ProgressUpdateCreate> {
  const api = useApiClient();
  const id = useDeliveryId();
  return useOnlineMutation({
    mutationFn: (update: ProgressUpdateCreate) =>
      sendProgressUpdate(api, projectId, { ...update, id }),
    invalidates: ["deliveries"],
  });
}

export function useProgressScheduleQuery(projectId: string): UseQueryResult<ProgressSchedule> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["deliveries", "schedule", projectId],
    queryFn: () => getProgressSchedule(api, projectId),
    meta: { dependsOn: ["projects", "customers", "people"] },
  });
}

export function useUpdateProgressSchedule(
  projectId: string,
): UseMutationResult<ProgressSchedule, Error, ProgressScheduleInput> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (schedule: ProgressScheduleInput) =>
      updateProgressSchedule(api, projectId, schedule),
    invalidates: ["deliveries"],
  });
}
