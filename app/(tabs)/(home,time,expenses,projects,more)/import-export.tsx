export { ImportExportScreen as default } from "@/components/csv/import-export-screen";
