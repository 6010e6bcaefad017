export { FxRateListScreen as default } from "@/components/fx-rates/fx-rate-list-screen";
