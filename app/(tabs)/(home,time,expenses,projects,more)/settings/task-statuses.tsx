export { TaskStatusList as default } from "@/components/lookups/task-status-list";
