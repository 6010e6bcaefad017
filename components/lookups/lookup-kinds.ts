import type { LookupKind } from "@/api/generated/types.gen";
import type { IconName } from "@/components/ui";
import type { Accent } from "@/theme";

type KindDetails = { title: string; noun: string; purpose: string; icon: IconName; accent: Accent };

export const LOOKUP_KINDS: Record<LookupKind, KindDetails> = {
  expenseType: {
    title: "Expense types",
    noun: "expense type",
    purpose: "Types sort expenses in reports and exports.",
    icon: "tag",
    accent: "orange",
  },
  paymentType: {
    title: "Payment types",
    noun: "payment type",
    purpose: "A payment type says whether the employee is owed the money.",
    icon: "credit-card",
    accent: "blue",
  },
  merchant: {
    title: "Merchants",
    noun: "merchant",
    purpose: "Add the places you buy from. People can also add one while logging an expense.",
    icon: "shopping-bag",
    accent: "pink",
  },
  location: {
    title: "Locations",
    noun: "location",
    purpose: "Add the places your team works. People can also add one while logging an expense.",
    icon: "map-pin",
    accent: "teal",
  },
  currency: {
    title: "Currencies",
    noun: "currency",
    purpose: "People can log expenses in any currency that is turned on.",
    icon: "globe",
    accent: "violet",
  },
};
