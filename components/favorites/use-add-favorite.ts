import type { FavoriteCreate } from "@/api/generated/types.gen";
import { useOutcome } from "@/components/ui";
import { useSaveFavorite } from "@/hooks/use-favorites";

const MAXIMUM_NAME_LENGTH = 200;

/** Saves a favorite and reports the outcome. Its name is often a note, so it is shortened to fit. */
export function useAddFavorite(): (favorite: Omit<FavoriteCreate, "id">) => void {
  const mutation = useSaveFavorite();
  const { showSuccess, showError } = useOutcome();
  return (favorite) => {
    const name = [...favorite.name].slice(0, MAXIMUM_NAME_LENGTH).join("");
    mutation
      .mutateAsync({ ...favorite, name })
      .then(() => showSuccess("Added to favorites"), showError);
  };
}
