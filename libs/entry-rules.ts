// The rules that expenses and time entries share.

import type { ApprovalState } from "@/api/generated/types.gen";

type DatedRecord = { id: string; date: string };

export function isEditable({ state }: { state: ApprovalState }): boolean {
  return state === "draft" || state === "denied";
}

export function isLocked(date: string, lockDate: string | null): boolean {
  return lockDate !== null && date <= lockDate;
}

/** The server's order: by date, then by id, which sorts by creation time. */
export function compareNewestFirst(first: DatedRecord, second: DatedRecord): number {
  return first.date + first.id < second.date + second.id ? 1 : -1;
}
