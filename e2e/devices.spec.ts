import { randomUUID } from "node:crypto";

import type { Session } from "@/api/generated/types.gen";

import { answerDialog, expect, signIn, test } from "./support";
import { createTestApi } from "./support/api";
import { chooseMenuItem, pressButton } from "./support/controls";

test("a device request is counted in More and can be authorized", async ({
  page,
  organization,
}) => {
  const { email, password } = await organization.createMember("Member");
  await signIn(page, organization.administrator, "/more");
  const credentials = { email, password, deviceKey: randomUUID() };
  const session = await createTestApi().post<Session>("/auth/login", credentials);
  const newDeviceApi = createTestApi(session.accessToken);
  await newDeviceApi.post("/devices", { name: "Pixel 9", platform: "android" });

  await page.getByRole("button", { name: /Devices\s*1 pending/ }).click();
  await pressButton(page, "Authorize Ben Carter's Pixel 9");

  await expect(page.getByText("Device authorized")).toBeVisible();
  expect((await newDeviceApi.sendRequest("GET", "/me")).status).toBe(200);
});

test("a revoked device is refused on its next request", async ({ page, organization }) => {
  const member = await organization.createMember("Member");
  await signIn(page, organization.administrator, "/admin/devices");

  await chooseMenuItem(page, "Actions for Ben Carter's iPhone", "Revoke");
  await answerDialog(page, "Revoke");

  await expect(page.getByText("Revoked by Ada Lindqvist")).toBeVisible();
  expect(await (await member.api.sendRequest("GET", "/me")).json()).toMatchObject({
    code: "device_revoked",
  });
});
