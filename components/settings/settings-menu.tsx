import type { ReactNode } from "react";

import type { LookupKind } from "@/api/generated/types.gen";
import { LOOKUP_KINDS } from "@/components/lookups/lookup-kinds";
import { LinkRow } from "@/components/more/link-row";
import { RowGroup } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { formatDate } from "@/libs/date-format";

function LookupLink({ kind }: { kind: LookupKind }): ReactNode {
  const { title, icon, accent } = LOOKUP_KINDS[kind];
  return <LinkRow title={title} href={`/settings/lookups/${kind}`} icon={icon} accent={accent} />;
}

export function SettingsMenu(): ReactNode {
  const can = useCan();
  const { isAdministrator, organization } = useCurrentUser();
  const canViewLookups = can("lookup", "view");

  return (
    <>
      <RowGroup footer="Your name, photo, password, appearance, unlock and emails.">
        <LinkRow title="Profile and security" href="/profile" icon="user" accent="blue" />
      </RowGroup>
      {isAdministrator && (
        <RowGroup title="Organization">
          <LinkRow title="General" href="/organization-form" icon="briefcase" accent="gray" />
          <LinkRow title="Logo and color" href="/theme-form" icon="droplet" accent="pink" />
          <LinkRow title="Report branding" href="/branding-form" icon="file-text" accent="blue" />
          <LinkRow
            title="Custom attributes"
            href="/settings/attributes"
            icon="sliders"
            accent="violet"
          />
          <LinkRow
            title="Lock date"
            href="/settings/lock-date"
            icon="lock"
            accent="orange"
            value={organization.lockDate ? formatDate(organization.lockDate) : "None"}
          />
        </RowGroup>
      )}
      {canViewLookups && (
        <RowGroup title="Lists">
          <LinkRow
            title="Task statuses"
            href="/settings/task-statuses"
            icon="check-circle"
            accent="violet"
          />
          <LookupLink kind="expenseType" />
          <LookupLink kind="paymentType" />
          <LookupLink kind="merchant" />
          <LookupLink kind="location" />
        </RowGroup>
      )}
      <RowGroup title="Currency">
        {canViewLookups && <LookupLink kind="currency" />}
        {can("fxRate", "view") && (
          <LinkRow
            title="Exchange rates"
            href="/settings/exchange-rates"
            icon="trending-up"
            accent="teal"
          />
        )}
      </RowGroup>
    </>
  );
}
