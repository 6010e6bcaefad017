import { router } from "expo-router";

import type { TimeEntry, TimeEntryDetail } from "@/api/generated/types.gen";
import { useAddFavorite } from "@/components/favorites/use-add-favorite";
import { useConfirmedAction, type MenuAction } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useDraftActions } from "@/hooks/use-drafts";
import { formatDuration } from "@/libs/duration-format";
import { getWorkTitle, toWork, type Work } from "@/libs/time-entries";

import { getEntryAbilities } from "./entry-abilities";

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
  const drafts = useDraftActions("time");
  const addFavorite = useAddFavorite();
  const runConfirmed = useConfirmedAction();
  const { canEdit, canCopy, canDelete } = getEntryAbilities(entry, useCurrentUser(), useCan());

  const editEntry = (): void => router.push({ pathname: "/time-form", params: { id: entry.id } });

  function saveFavorite(): void {
    const { projectId, taskId, minutes, kind, billable, note, attributes } = entry;
    const time = { projectId, taskId, minutes, kind, billable, note, attributes };
    addFavorite({ name: getWorkTitle(entry), time });
  }

  async function deleteEntry(): Promise<void> {
    const isDeleted = await runConfirmed({
      title: "Delete this entry?",
      message: `${getWorkTitle(entry)}, ${formatDuration(entry.minutes)}. This can't be undone.`,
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
      canCopy && { label: "Save as favorite", onPress: saveFavorite },
      canDelete && { label: "Delete", destructive: true, onPress: deleteEntry },
    ],
  };
}
