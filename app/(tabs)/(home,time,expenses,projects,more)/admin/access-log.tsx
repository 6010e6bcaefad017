import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AccessLog } from "@/components/admin/access-log";
import { AdministratorOnly } from "@/components/admin/administrator-only";

export default function AccessLogScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId?: string }>();
  return (
    <AdministratorOnly title="Access log">
      <AccessLog initialUserId={userId} />
    </AdministratorOnly>
  );
}
