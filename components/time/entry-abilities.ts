import type {
  Action,
  CurrentUser,
  Entity,
  TimeEntry,
  TimeEntryDetail,
} from "@/api/generated/types.gen";
import { isEditable, isLocked } from "@/libs/entry-rules";

type EntryAbilities = Record<"canEdit" | "canCopy" | "canDelete", boolean>;

/** What the app offers for a time entry. The server enforces the same rules. */
export function getEntryAbilities(
  entry: TimeEntry & Partial<TimeEntryDetail>,
  { user, organization, isAdministrator }: CurrentUser,
  can: (entity: Entity, action: Action) => boolean,
): EntryAbilities {
  const isOwner = entry.userId === user.id;
  const actsForOwner = isOwner || (isAdministrator && entry.userActive === false);
  const isUnlocked = !isLocked(entry.date, organization.lockDate);
  const canDeleteDraft = actsForOwner && isEditable(entry) && can("time", "delete");
  const canDeleteImport = isAdministrator && entry.imported && isUnlocked;
  return {
    canEdit: isOwner && isEditable(entry) && isUnlocked && can("time", "update"),
    canCopy: isOwner && can("time", "add"),
    canDelete: canDeleteDraft || canDeleteImport,
  };
}
