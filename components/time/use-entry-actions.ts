import { router } from "expo-router";

import type { TimeEntry, TimeEntryDetail } from "@/api/generated/types.gen";
import { useConfirmedAction, useOutcome, type MenuAction } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useDraftActions } from "@/hooks/use-drafts";
import { useSaveFavorite } from "@/hooks/use-favorites";
import { formatDuration } from "@/libs/duration-format";
import { isEditable, isLocked } from "@/libs/entry-rules";
import { getWorkTitle, toWork, type Work } from "@/libs/time-entries";

const MAX_FAVORITE_NAME_LENGTH = 200;

interface EntryActionOptions {
  onStartTimer: (work: Work) => void;
  onDeleted?: () => void;
}

interface EntryActions {
  /** Opens the form of an entry that the user may edit, and the details of any other. */
  openEntry: () => void;
  menuActions: (MenuAction | false)[];
}

export function useEntryActions(
  entry: TimeEntry & Partial<TimeEntryDetail>,
  { onStartTimer, onDeleted }: EntryActionOptions,
): EntryActions {
  const { user, organization, isAdministrator } = useCurrentUser();
  const can = useCan();
  const drafts = useDraftActions("time");
  const saveFavorite = useSaveFavorite();
  const runConfirmed = useConfirmedAction();
  const { showSuccess, showError } = useOutcome();

  const isOwner = entry.userId === user.id;
  const isChangeable = isEditable(entry) && !isLocked(entry.date, organization.lockDate);
  const canEdit = isOwner && isChangeable && can("time", "update");
  const canCopy = isOwner && can("time", "add");
  const actsForOwner = isOwner || (isAdministrator && entry.userActive === false);
  const canDelete = actsForOwner && isEditable(entry) && can("time", "delete");

  const editEntry = (): void => router.push({ pathname: "/time-form", params: { id: entry.id } });

  function addFavorite(): void {
    const { projectId, taskId, minutes, kind, billable, note, attributes } = entry;
    const name = getWorkTitle(entry).slice(0, MAX_FAVORITE_NAME_LENGTH);
    saveFavorite
      .mutateAsync({ name, time: { projectId, taskId, minutes, kind, billable, note, attributes } })
      .then(() => showSuccess("Saved to favorites"), showError);
  }

  async function deleteEntry(): Promise<void> {
    const isDeleted = await runConfirmed({
      title: "Delete this entry?",
      message: `${getWorkTitle(entry)}, ${formatDuration(entry.minutes)}`,
      confirmLabel: "Delete",
      run: () => drafts.remove(entry),
      successMessage: "Entry deleted",
    });
    if (isDeleted) onDeleted?.();
  }

  return {
    openEntry: canEdit ? editEntry : () => router.push(`/time-entries/${entry.id}`),
    menuActions: [
      canCopy && { label: "Start timer", onPress: () => onStartTimer(toWork(entry)) },
      canEdit && { label: "Edit", onPress: editEntry },
      canCopy && {
        label: "Duplicate",
        onPress: () => router.push({ pathname: "/time-form", params: { duplicateId: entry.id } }),
      },
      canCopy && { label: "Save as favorite", onPress: addFavorite },
      canDelete && { label: "Delete", destructive: true, onPress: deleteEntry },
    ],
  };
}
