export { LockDateScreen as default } from "@/components/month-close/lock-date-screen";
