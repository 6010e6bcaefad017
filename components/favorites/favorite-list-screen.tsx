import { router } from "expo-router";
import type { ReactNode } from "react";

import type { Favorite, FavoriteKind } from "@/api/generated/types.gen";
import { getLookupIcon } from "@/components/lookups/lookup-icon";
import {
  EmptyState,
  IconTile,
  ListScreen,
  Row,
  RowMenu,
  useConfirmedAction,
  useEditor,
} from "@/components/ui";
import { useDeleteFavorite, useFavoritesQuery } from "@/hooks/use-favorites";
import { useLookupsQuery } from "@/hooks/use-lookups";
import { formatDuration } from "@/libs/duration-format";
import { formatDecimal, formatMoney } from "@/libs/number-format";

import { RenameFavoriteForm } from "./rename-favorite-form";

const KINDS: FavoriteKind[] = ["expense", "mileage", "time"];
const SECTION_TITLES = { expense: "Expenses", mileage: "Trips", time: "Time" };

function formatFigure({ expense, time }: Favorite): string | undefined {
  if (time) return formatDuration(time.minutes);
  if (expense?.distance) return `${formatDecimal(expense.distance)} ${expense.distanceUnit ?? ""}`;
  if (expense?.amount && expense.currency) return formatMoney(expense.amount, expense.currency);
  return undefined;
}

type FavoriteRowProps = { favorite: Favorite; onRename: () => void };

function FavoriteRow({ favorite, onRename }: FavoriteRowProps): ReactNode {
  const { id, kind, name, expense } = favorite;
  const type = useLookupsQuery("expenseType").data?.find((lookup) => lookup.id === expense?.typeId);
  const deleteMutation = useDeleteFavorite();
  const runConfirmed = useConfirmedAction();
  const pathname = kind === "time" ? "/time-form" : "/expense-form";

  const removeFavorite = (): Promise<boolean> =>
    runConfirmed({
      title: `Remove “${name}” from your favorites?`,
      message: "Entries that you made from it stay.",
      confirmLabel: "Remove",
      run: () => deleteMutation.mutateAsync(id),
      successMessage: "Favorite removed",
    });

  return (
    <Row
      title={name}
      subtitle={favorite.projectName}
      leading={
        expense ? (
          <IconTile {...getLookupIcon(type?.icon)} />
        ) : (
          <IconTile icon="clock" accent="teal" />
        )
      }
      figure={formatFigure(favorite)}
      onPress={() => router.push({ pathname, params: { favoriteId: id } })}
      trailing={
        <RowMenu
          label={`Actions for ${name}`}
          actions={[
            { label: "Rename", onPress: onRename },
            { label: "Remove", destructive: true, onPress: removeFavorite },
          ]}
        />
      }
    />
  );
}

export function FavoriteListScreen(): ReactNode {
  const query = useFavoritesQuery();
  const editor = useEditor<Favorite>();
  const favorites = query.data ?? [];
  return (
    <>
      <ListScreen
        backLabel="Back"
        title="Favorites"
        subtitle="Each one opens a filled-in form."
        query={query}
        items={KINDS.flatMap((kind) => favorites.filter((favorite) => favorite.kind === kind))}
        getKey={(favorite) => favorite.id}
        getSection={(favorite) => ({ title: SECTION_TITLES[favorite.kind] })}
        renderItem={(favorite) => (
          <FavoriteRow favorite={favorite} onRename={() => editor.edit(favorite)} />
        )}
        empty={
          <EmptyState
            icon="star"
            title="No favorites yet"
            message="Choose “Save as favorite” in the menu of any expense, trip or time entry."
          />
        }
      />
      {editor.record && <RenameFavoriteForm favorite={editor.record} onClose={editor.close} />}
    </>
  );
}
