import { REPEATABLE, type ApiClient } from "./client";
import type { Favorite, FavoriteCreate } from "./generated/types.gen";
import { favoritePageSchema, favoriteSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listFavorites(api: ApiClient): Promise<Favorite[]> {
  return getAllItems(api, "/favorites", favoritePageSchema);
}

export function createFavorite(
  api: ApiClient,
  input: FavoriteCreate & { id: string },
): Promise<Favorite> {
  return api.post("/favorites", favoriteSchema, input, REPEATABLE);
}

export function renameFavorite(api: ApiClient, id: string, name: string): Promise<Favorite> {
  return api.put(`/favorites/${id}`, favoriteSchema, { name });
}

export function deleteFavorite(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/favorites/${id}`);
}
