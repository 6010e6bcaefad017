export { ReimbursementsScreen as default } from "@/components/reimbursements/reimbursements-screen";
