export { PasswordForm as default } from "@/components/profile/password-form";
