import type { ReactNode } from "react";

import type { Role } from "@/api/generated/types.gen";
import { Banner, ModalSheet } from "@/components/ui";

import { PermissionGrid } from "./permission-grid";

type PredefinedRoleSheetProps = { role: Role; onClose: () => void };

export function PredefinedRoleSheet({ role, onClose }: PredefinedRoleSheetProps): ReactNode {
  const message =
    role.predefinedRole === "administrator"
      ? "Administrators also see every branch and manage people, devices and settings."
      : "This role can't be changed. To make your own from it, choose Duplicate in its menu.";
  return (
    <ModalSheet title={role.name} cancelLabel="Close" onClose={onClose}>
      <Banner message={message} />
      <PermissionGrid permissions={role.permissions} />
    </ModalSheet>
  );
}
