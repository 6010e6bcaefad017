export { CreateOrganizationScreen as default } from "@/components/auth/create-organization-screen";
