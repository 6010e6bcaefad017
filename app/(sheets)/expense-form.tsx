import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  ExpenseFormScreen,
  type ExpenseFormParameters,
} from "@/components/expenses/form/expense-form-screen";

export default function ExpenseFormRoute(): ReactNode {
  return <ExpenseFormScreen {...useLocalSearchParams<ExpenseFormParameters>()} />;
}
