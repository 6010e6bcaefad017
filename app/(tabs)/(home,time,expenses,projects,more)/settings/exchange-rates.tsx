export { FxRateList as default } from "@/components/fx-rates/fx-rate-list";
