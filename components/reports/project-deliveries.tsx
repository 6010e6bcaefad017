import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import type { ProgressSchedule, Project } from "@/api/generated/types.gen";
import {
  Button,
  IconTile,
  ListSkeleton,
  QueryBoundary,
  Row,
  RowGroup,
  SectionHeader,
} from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useDeliveriesQuery, useProgressScheduleQuery } from "@/hooks/use-deliveries";
import { formatLongDate } from "@/libs/date-format";

import { DeliveryRow } from "./delivery-row";
import { ProgressScheduleSheet } from "./progress-schedule-sheet";

function describeSchedule({ enabled, nextDate, senderName }: ProgressSchedule): string {
  if (!enabled) return "Off";
  if (nextDate) return `Next on ${formatLongDate(nextDate)}`;
  return `Paused. It needs an active project, a customer email and access for ${senderName}.`;
}

function UpdateRows({ projectId }: { projectId: string }): ReactNode {
  const canSend = useCan()("report", "add");
  const schedule = useProgressScheduleQuery(projectId).data;
  const [isScheduleOpen, setIsScheduleOpen] = useState(false);
  return (
    <>
      <RowGroup>
        {canSend && (
          <Row
            chevron
            title="Send a progress update"
            subtitle="Tasks and hours, with your message"
            leading={<IconTile icon="send" accent="blue" />}
            onPress={() => router.push({ pathname: "/progress-update", params: { projectId } })}
          />
        )}
        {schedule && (
          <Row
            chevron={canSend}
            title="Weekly update"
            subtitle={describeSchedule(schedule)}
            leading={<IconTile icon="repeat" accent="violet" />}
            onPress={canSend ? () => setIsScheduleOpen(true) : undefined}
          />
        )}
      </RowGroup>
      {isScheduleOpen && schedule && (
        <ProgressScheduleSheet
          projectId={projectId}
          schedule={schedule}
          onClose={() => setIsScheduleOpen(false)}
        />
      )}
    </>
  );
}

function DeliveryList({ projectId }: { projectId: string }): ReactNode {
  const query = useDeliveriesQuery(projectId);
  return (
    <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(deliveries) => (
        <RowGroup>
          {deliveries.length === 0 && (
            <Row
              plain
              title="Nothing sent yet"
              subtitle="Emailed reports and updates appear here."
            />
          )}
          {deliveries.map((delivery) => (
            <DeliveryRow key={delivery.id} delivery={delivery} />
          ))}
          {query.hasNextPage && (
            <Button
              variant="plain"
              label="Show earlier"
              loading={query.isFetchingNextPage}
              onPress={query.loadMore}
            />
          )}
        </RowGroup>
      )}
    </QueryBoundary>
  );
}

/** The part of a customer project's screen that sends updates and lists what was sent. */
export function ProjectDeliveries({ project }: { project: Project }): ReactNode {
  const canView = useCan()("report", "view");
  if (project.type !== "customer" || !canView) return null;
  return (
    <>
      <SectionHeader title="Customer updates" />
      <UpdateRows projectId={project.id} />
      <DeliveryList projectId={project.id} />
    </>
  );
}
