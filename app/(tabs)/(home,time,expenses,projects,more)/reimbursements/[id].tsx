import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReimbursementScreen } from "@/components/reimbursements/reimbursement-screen";

export default function ReimbursementRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReimbursementScreen id={id} />;
}
