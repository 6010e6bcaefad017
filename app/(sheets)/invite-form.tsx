import type { ReactNode } from "react";

import { AdministratorOnly } from "@/components/admin/administrator-only";
import { InviteSheet } from "@/components/admin/invite-form";

export default function InviteFormScreen(): ReactNode {
  return (
    <AdministratorOnly isSheet title="Invite someone">
      <InviteSheet />
    </AdministratorOnly>
  );
}
