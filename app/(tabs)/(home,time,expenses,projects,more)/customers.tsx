export { CustomerList as default } from "@/components/customers/customer-list";
