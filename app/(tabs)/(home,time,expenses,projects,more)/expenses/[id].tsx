import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ExpenseDetailScreen } from "@/components/expenses/expense-detail-screen";

export default function ExpenseRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExpenseDetailScreen id={id} />;
}
