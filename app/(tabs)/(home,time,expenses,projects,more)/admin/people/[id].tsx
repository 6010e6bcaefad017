import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { PersonDetail } from "@/components/admin/person-detail";

export default function PersonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <AdministratorOnly title="Person">
      <PersonDetail userId={id} />
    </AdministratorOnly>
  );
}
