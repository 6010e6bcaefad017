export { InsightsOverview as default } from "@/components/insights/insights-overview";
