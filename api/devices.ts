import { REPEATABLE, type ApiClient } from "./client";
import type { Device, DevicePage, ListDevicesData } from "./generated/types.gen";
import { devicePageSchema, deviceSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listDevices(api: ApiClient, query: ListDevicesData["query"]): Promise<DevicePage> {
  return api.get("/devices", devicePageSchema, query);
}

export function listPendingDevices(api: ApiClient): Promise<Device[]> {
  return getAllItems(api, "/devices", devicePageSchema, { state: "pending" });
}

export type DeviceDecision = { id: string; decision: "authorize" | "revoke" };

export function decideDevice(api: ApiClient, { id, decision }: DeviceDecision): Promise<Device> {
  return api.post(`/devices/${id}/${decision}`, deviceSchema, undefined, REPEATABLE);
}
