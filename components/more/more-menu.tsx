import { router } from "expo-router";
import type { ReactNode } from "react";

import { PersonAvatar } from "@/components/people/person-avatar";
import { Badge, Row, RowGroup } from "@/components/ui";
import { useApprovalSummaryQuery } from "@/hooks/use-approvals";
import { useCan, useCanViewTeamEntries, useCurrentUser } from "@/hooks/use-current-user";
import { usePendingDeviceCount } from "@/hooks/use-devices";
import { formatInteger } from "@/libs/number-format";

import { LinkRow } from "./link-row";

export function ProfileLink(): ReactNode {
  const { user, organization } = useCurrentUser();
  return (
    <RowGroup>
      <Row
        chevron
        title={user.displayName}
        subtitle={`${user.roleName} · ${organization.name}`}
        leading={<PersonAvatar person={user} />}
        onPress={() => router.push("/profile")}
      />
    </RowGroup>
  );
}

function ApprovalsLink(): ReactNode {
  const summary = useApprovalSummaryQuery().data;
  const waitingCount = summary ? summary.expenseCount + summary.timesheetCount : 0;
  return (
    <LinkRow
      title="Approvals"
      href="/approvals"
      icon="inbox"
      accent="orange"
      badge={waitingCount > 0 && <Badge tone="primary" label={formatInteger(waitingCount)} />}
    />
  );
}

export function MainLinks(): ReactNode {
  const can = useCan();
  const canViewEntries = can("time", "view") || can("expense", "view");
  const { isAdministrator } = useCurrentUser();
  // Without these, the Settings menu would hold only its link to the profile.
  const hasSharedSettings = isAdministrator || can("lookup", "view") || can("fxRate", "view");
  const canViewRecords = canViewEntries || can("project", "view") || can("report", "view");
  return (
    <RowGroup>
      {(can("expense", "approve") || can("time", "approve")) && <ApprovalsLink />}
      {(canViewEntries || can("report", "view")) && (
        <LinkRow title="Insights" href="/insights" icon="bar-chart-2" accent="violet" />
      )}
      {can("expense", "view") && (
        <LinkRow title="Reimbursements" href="/reimbursements" icon="dollar-sign" accent="teal" />
      )}
      {can("report", "view") && (
        <LinkRow title="Reports" href="/reports" icon="file-text" accent="blue" />
      )}
      {canViewRecords && (
        <LinkRow title="Import and export" href="/import-export" icon="repeat" accent="pink" />
      )}
      <LinkRow
        title="Settings"
        href={hasSharedSettings ? "/settings" : "/profile"}
        icon="settings"
        accent="gray"
      />
    </RowGroup>
  );
}

export function WorkLinks(): ReactNode {
  const can = useCan();
  const canViewTeamEntries = useCanViewTeamEntries();
  return (
    <RowGroup title="Work">
      {can("task", "view") && (
        <LinkRow title="Tasks" href="/tasks" icon="check-square" accent="blue" />
      )}
      {canViewTeamEntries("time") && (
        <LinkRow title="Team week" href="/team-week" icon="calendar" accent="teal" />
      )}
      {can("customer", "view") && (
        <LinkRow title="Customers" href="/customers" icon="smile" accent="violet" />
      )}
      {(can("expense", "add") || can("time", "add")) && (
        <LinkRow title="Favorites" href="/favorites" icon="star" accent="orange" />
      )}
    </RowGroup>
  );
}

export function AdminLinks(): ReactNode {
  const { isAdministrator } = useCurrentUser();
  const pendingCount = usePendingDeviceCount();
  if (!isAdministrator) return null;

  return (
    <RowGroup title="Admin">
      <LinkRow title="People" href="/admin/people" icon="users" accent="blue" />
      <LinkRow title="Roles and access lists" href="/admin/roles" icon="shield" accent="violet" />
      <LinkRow title="Branches" href="/admin/branches" icon="map-pin" accent="pink" />
      <LinkRow
        title="Devices"
        href="/admin/devices"
        icon="smartphone"
        accent="teal"
        badge={pendingCount > 0 && <Badge tone="warning" label={`${pendingCount} pending`} />}
      />
      <LinkRow title="Access log" href="/admin/access-log" icon="list" accent="gray" />
    </RowGroup>
  );
}
