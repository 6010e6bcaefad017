import { REPEATABLE, type ApiClient } from "./client";
import type {
  Delivery,
  DeliveryCreate,
  DeliveryPage,
  ProgressSchedule,
  ProgressScheduleInput,
  ProgressUpdateCreate,
  ProgressUpdatePreview,
  ReportEmailCreate,
} from "./generated/types.gen";
import {
  deliveryPageSchema,
  deliverySchema,
  progressScheduleSchema,
  progressUpdatePreviewSchema,
} from "./generated/zod.gen";

const PAGE_SIZE = 5;

export function listDeliveries(
  api: ApiClient,
  projectId: string,
  cursor?: string,
): Promise<DeliveryPage> {
  return api.get(`/projects/${projectId}/deliveries`, deliveryPageSchema, {
    cursor,
    limit: PAGE_SIZE,
  });
}

export function recordMailAppDelivery(
  api: ApiClient,
  projectId: string,
  delivery: DeliveryCreate,
): Promise<Delivery> {
  return api.post(`/projects/${projectId}/deliveries`, deliverySchema, delivery, REPEATABLE);
}

export function emailReport(
  api: ApiClient,
  projectId: string,
  email: ReportEmailCreate,
): Promise<Delivery> {
  return api.post(`/projects/${projectId}/report-emails`, deliverySchema, email, REPEATABLE);
}

export function previewProgressUpdate(
  api: ApiClient,
  projectId: string,
  update: ProgressUpdateCreate,
): Promise<ProgressUpdatePreview> {
  const url = `/projects/${projectId}/progress-updates/preview`;
  return api.post(url, progressUpdatePreviewSchema, update, REPEATABLE);
}

export function sendProgressUpdate(
  api: ApiClient,
  projectId: string,
  update: ProgressUpdateCreate,
): Promise<Delivery> {
  return api.post(`/projects/${projectId}/progress-updates`, deliverySchema, update, REPEATABLE);
}

export function getProgressSchedule(api: ApiClient, projectId: string): Promise<ProgressSchedule> {
  return api.get(`/projects/${projectId}/progress-schedule`, progressScheduleSchema);
}

export function updateProgressSchedule(
  api: ApiClient,
  projectId: string,
  schedule: ProgressScheduleInput,
): Promise<ProgressSchedule> {
  return api.put(`/projects/${projectId}/progress-schedule`, progressScheduleSchema, schedule);
}
