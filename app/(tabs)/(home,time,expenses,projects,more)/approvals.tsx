export { ApprovalQueue as default } from "@/components/approvals/approval-queue";
