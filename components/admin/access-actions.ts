import type { AccessAction } from "@/api/generated/types.gen";
import type { IconName } from "@/components/ui";
import type { Accent } from "@/theme";

export const ACCESS_ACTIONS: Record<
  AccessAction,
  { label: string; icon: IconName; accent: Accent }
> = {
  signed_in: { label: "Signed in", icon: "log-in", accent: "teal" },
  sign_in_failed: { label: "Failed sign-in", icon: "alert-triangle", accent: "orange" },
  signed_out: { label: "Signed out", icon: "log-out", accent: "gray" },
  password_changed: { label: "Changed password", icon: "key", accent: "violet" },
  device_requested: { label: "Requested a device", icon: "smartphone", accent: "blue" },
  device_authorized: { label: "Authorized a device", icon: "check-circle", accent: "teal" },
  device_revoked: { label: "Revoked a device", icon: "slash", accent: "pink" },
  device_recovered: { label: "Recovered access", icon: "life-buoy", accent: "orange" },
  user_invited: { label: "Invited someone", icon: "user-plus", accent: "blue" },
  user_deactivated: { label: "Deactivated someone", icon: "user-x", accent: "pink" },
  user_reactivated: { label: "Reactivated someone", icon: "user-check", accent: "teal" },
  permissions_changed: { label: "Changed permissions", icon: "shield", accent: "violet" },
  data_exported: { label: "Exported data", icon: "download", accent: "blue" },
  data_imported: { label: "Imported data", icon: "upload", accent: "blue" },
  history_imported: { label: "Imported history", icon: "archive", accent: "orange" },
  history_deleted: { label: "Deleted imported time", icon: "trash-2", accent: "orange" },
  report_sent: { label: "Sent a report", icon: "send", accent: "blue" },
  lock_date_changed: { label: "Changed the lock date", icon: "lock", accent: "orange" },
};
