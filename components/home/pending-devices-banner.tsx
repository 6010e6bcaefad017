import { router } from "expo-router";
import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { usePendingDeviceCount } from "@/hooks/use-devices";
import { formatCount } from "@/libs/number-format";

/** A new teammate sees no data until an Administrator decides on their device. */
export function PendingDevicesBanner(): ReactNode {
  const deviceCount = usePendingDeviceCount();
  if (deviceCount === 0) return null;
  return (
    <Banner
      tone="primary"
      icon="smartphone"
      message={`${formatCount(deviceCount, "device asks", "devices ask")} for access.`}
      action={{ label: "Review", onPress: () => router.push("/admin/devices") }}
    />
  );
}
