import { useQuery, type UseMutationResult } from "@tanstack/react-query";

import { decideDevice, listDevices, listPendingDevices, type DeviceDecision } from "@/api/devices";
import type { Device } from "@/api/generated/types.gen";

import { useApiClient } from "./use-api-client";
import { useCurrentUser } from "./use-current-user";
import { useOnlineMutation } from "./use-online-mutation";
import { usePagedQuery, type PagedQuery } from "./use-paged-query";

/** Pending devices come first. */
export function useDevicesQuery(userId?: string): PagedQuery<Device> {
  const api = useApiClient();
  return usePagedQuery({
    queryKey: ["devices", "list", userId],
    fetchPage: (cursor) => listDevices(api, { userId, cursor }),
  });
}

/** Always 0 for a user who is not an Administrator. */
export function usePendingDeviceCount(): number {
  const api = useApiClient();
  const { isAdministrator } = useCurrentUser();
  const query = useQuery({
    queryKey: ["devices", "pending"],
    queryFn: () => listPendingDevices(api),
    enabled: isAdministrator,
  });
  return isAdministrator ? (query.data?.length ?? 0) : 0;
}

export function useDecideDevice(): UseMutationResult<Device, Error, DeviceDecision> {
  const api = useApiClient();
  return useOnlineMutation({
    mutationFn: (decision: DeviceDecision) => decideDevice(api, decision),
    invalidates: ["devices"],
  });
}
