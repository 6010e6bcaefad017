export { FavoriteListScreen as default } from "@/components/favorites/favorite-list-screen";
