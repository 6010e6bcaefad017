import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { DeviceList } from "@/components/admin/device-list";

export default function DevicesScreen(): ReactNode {
  const { userId } = useLocalSearchParams<{ userId?: string }>();
  return (
    <AdministratorOnly title="Devices">
      <DeviceList initialUserId={userId} />
    </AdministratorOnly>
  );
}
