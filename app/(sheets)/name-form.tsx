export { NameForm as default } from "@/components/profile/name-form";
