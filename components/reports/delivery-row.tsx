import type { ReactNode } from "react";

import type { Delivery, DeliveryKind, DeliveryState } from "@/api/generated/types.gen";
import { Badge, Row } from "@/components/ui";
import { formatDateRange, formatInstant } from "@/libs/date-format";
import type { Tone } from "@/theme";

const KIND_NAMES: Record<DeliveryKind, string> = {
  report: "Report",
  progressUpdate: "Progress update",
  weeklyUpdate: "Weekly update",
};

const STATE_BADGES: Record<DeliveryState, { label: string; tone: Tone }> = {
  queued: { label: "Sending", tone: "primary" },
  retrying: { label: "Retrying", tone: "warning" },
  sent: { label: "Sent", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
  mailApp: { label: "Mail app", tone: "neutral" },
};

function describeRecipient({ state, recipient }: Delivery): string {
  if (state === "failed") return `Refused for ${recipient}`;
  return recipient === null ? "Opened in the mail app" : `To ${recipient}`;
}

export function DeliveryRow({ delivery }: { delivery: Delivery }): ReactNode {
  const { kind, state, startDate, endDate, createdAt, senderName } = delivery;
  const lines = [
    `Covers ${formatDateRange(startDate, endDate)}`,
    describeRecipient(delivery),
    `${formatInstant(createdAt)} · ${senderName}`,
  ];
  return (
    <Row
      title={KIND_NAMES[kind]}
      subtitle={lines.join("\n")}
      subtitleLineLimit={6}
      badge={<Badge {...STATE_BADGES[state]} />}
    />
  );
}
