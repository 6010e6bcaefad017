import { useState, type ReactNode } from "react";

import type { DeviceState } from "@/api/generated/types.gen";
import { ChipRow, FilterChip, ListScreen, NoResultsState } from "@/components/ui";
import { useDevicesQuery } from "@/hooks/use-devices";
import { usePersonOptions } from "@/hooks/use-people";
import { useCurrentDeviceId } from "@/hooks/use-session";

import { DeviceRow } from "./device-row";

const SECTION_TITLES: Record<DeviceState, string> = {
  pending: "Waiting for you",
  authorized: "Authorized",
  revoked: "Revoked",
};

export function DeviceList({ initialUserId }: { initialUserId?: string }): ReactNode {
  const [userId, setUserId] = useState(initialUserId ?? null);
  const query = useDevicesQuery(userId ?? undefined);
  const personOptions = usePersonOptions();
  const currentDeviceId = useCurrentDeviceId();

  return (
    <ListScreen
      title="Devices"
      backLabel={initialUserId ? "Back" : "More"}
      query={query}
      items={query.data ?? []}
      getKey={(device) => device.id}
      getSection={(device) => ({ title: SECTION_TITLES[device.state] })}
      renderItem={(device) => (
        <DeviceRow key={device.id} device={device} isCurrent={device.id === currentDeviceId} />
      )}
      empty={<NoResultsState onClear={() => setUserId(null)} />}
    >
      <ChipRow>
        <FilterChip label="Person" options={personOptions} value={userId} onChange={setUserId} />
      </ChipRow>
    </ListScreen>
  );
}
