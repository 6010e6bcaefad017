import { useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { createFavorite, deleteFavorite, listFavorites, renameFavorite } from "@/api/favorites";
import type { Favorite, FavoriteCreate } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useOnlineMutation } from "./use-online-mutation";

export function useFavoritesQuery(): UseQueryResult<Favorite[]> {
  const api = useApiClient();
  return useQuery({
    queryKey: ["favorites", "list"],
    queryFn: () => listFavorites(api),
    meta: { dependsOn: ["projects"], isNeededOffline: true },
  });
}

export function useSaveFavorite(): UseMutationResult<Favorite, Error, Omit<FavoriteCreate, "id">> {
  const api = useApiClient();
  const { device } = useAdapters();
  return useOnlineMutation({
    mutationFn: (input: Omit<FavoriteCreate, "id">) =>
      createFavorite(api, { ...input, id: device.generateId() }),
    invalidates: ["favorites"],
  });
}

type FavoriteName = Pick<Favorite, "id" | "name">;

export function useRenameFavorite(): UseMutationResult<Favorite, Error, FavoriteName> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: ({ id, name }: FavoriteName) => renameFavorite(api, id, name),
    invalidates: ["favorites"],
  });
}

export function useDeleteFavorite(): UseMutationResult<void, Error, string> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (id: string) => deleteFavorite(api, id),
    invalidates: ["favorites"],
  });
}
