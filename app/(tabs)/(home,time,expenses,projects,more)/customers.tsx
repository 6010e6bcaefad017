import type { ReactNode } from "react";

import { CustomerList } from "@/components/customers/customer-list";

export default function CustomersScreen(): ReactNode {
  return <CustomerList />;
}
