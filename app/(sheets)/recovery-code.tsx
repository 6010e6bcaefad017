export { RecoveryCodeSheet as default } from "@/components/profile/recovery-code-sheet";
