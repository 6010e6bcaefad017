import { noContentSchema, REPEATABLE, type ApiClient } from "./client";
import type {
  ApprovalItem,
  ApprovalKind,
  ApprovalPage,
  ApprovalSummary,
  ApprovalWarnings,
  BatchApprovalItem,
  BatchApprovalResult,
} from "./generated/types.gen";
import {
  approvalPageSchema,
  approvalSummarySchema,
  approvalWarningsSchema,
  batchApprovalResultSchema,
} from "./generated/zod.gen";
import { getAllItems } from "./pages";

const MAX_BATCH_SIZE = 200;

/** An expense or a timesheet, at the version that the approver saw. */
export type DecisionTarget = BatchApprovalItem;
export type ItemReference = Pick<DecisionTarget, "kind" | "id">;

export function listApprovals(
  api: ApiClient,
  kind: ApprovalKind | null,
  cursor: string | undefined,
): Promise<ApprovalPage> {
  return api.get("/approvals", approvalPageSchema, { kind, cursor });
}

export function listAllApprovals(
  api: ApiClient,
  kind: ApprovalKind | null,
): Promise<ApprovalItem[]> {
  return getAllItems(api, "/approvals", approvalPageSchema, { kind });
}

export function getApprovalSummary(api: ApiClient): Promise<ApprovalSummary> {
  return api.get("/approvals/summary", approvalSummarySchema);
}

export function getApprovalWarnings(api: ApiClient): Promise<ApprovalWarnings> {
  return api.get("/approvals/warnings", approvalWarningsSchema);
}

function postTransition(
  api: ApiClient,
  { kind, id }: ItemReference,
  action: "approve" | "deny" | "reopen",
  body: object,
): Promise<void> {
  const collection = kind === "expense" ? "expenses" : "timesheets";
  return api.post(`/${collection}/${id}/${action}`, noContentSchema, body, REPEATABLE);
}

export function approveItem(api: ApiClient, item: DecisionTarget): Promise<void> {
  return postTransition(api, item, "approve", { version: item.version });
}

export function denyItem(api: ApiClient, item: DecisionTarget, reason: string): Promise<void> {
  return postTransition(api, item, "deny", { version: item.version, reason });
}

export function reopenItem(api: ApiClient, item: ItemReference, reason: string): Promise<void> {
  return postTransition(api, item, "reopen", { reason });
}

export async function approveItems(
  api: ApiClient,
  targets: DecisionTarget[],
): Promise<BatchApprovalResult> {
  const result: BatchApprovalResult = { approvedIds: [], refusals: [] };
  for (let index = 0; index < targets.length; index += MAX_BATCH_SIZE) {
    const items = targets
      .slice(index, index + MAX_BATCH_SIZE)
      .map(({ kind, id, version }) => ({ kind, id, version }));
    const { approvedIds, refusals } = await api.post(
      "/approvals/approve",
      batchApprovalResultSchema,
      { items },
      { isRepeatable: true, isLongRunning: true },
    );
    result.approvedIds.push(...approvedIds);
    result.refusals.push(...refusals);
  }
  return result;
}
