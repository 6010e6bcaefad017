import type { ApiClient } from "./client";
import type { Invite, InviteCreate, IssuedInvite } from "./generated/types.gen";
import { invitePageSchema, issuedInviteSchema } from "./generated/zod.gen";
import { getAllItems } from "./pages";

export function listInvites(api: ApiClient): Promise<Invite[]> {
  return getAllItems(api, "/invites", invitePageSchema);
}

export function createInvite(api: ApiClient, input: InviteCreate): Promise<IssuedInvite> {
  return api.post("/invites", issuedInviteSchema, input);
}

export function resendInvite(api: ApiClient, id: string): Promise<IssuedInvite> {
  return api.post(`/invites/${id}/resend`, issuedInviteSchema);
}

export function cancelInvite(api: ApiClient, id: string): Promise<void> {
  return api.delete(`/invites/${id}`);
}
