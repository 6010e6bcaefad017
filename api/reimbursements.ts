import { REPEATABLE, type ApiClient } from "./client";
import type {
  OwedSummary,
  Reimbursement,
  ReimbursementCreate,
  ReimbursementPage,
} from "./generated/types.gen";
import {
  owedSummarySchema,
  reimbursementPageSchema,
  reimbursementSchema,
} from "./generated/zod.gen";

export function getOwedSummary(api: ApiClient): Promise<OwedSummary> {
  return api.get("/reimbursements/owed", owedSummarySchema);
}

export function listReimbursements(api: ApiClient, cursor?: string): Promise<ReimbursementPage> {
  return api.get("/reimbursements", reimbursementPageSchema, { cursor });
}

export function getReimbursement(api: ApiClient, id: string): Promise<Reimbursement> {
  return api.get(`/reimbursements/${id}`, reimbursementSchema);
}

export function createReimbursement(
  api: ApiClient,
  input: ReimbursementCreate,
): Promise<Reimbursement> {
  return api.post("/reimbursements", reimbursementSchema, input, REPEATABLE);
}
