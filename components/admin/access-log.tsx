import { useState, type ReactNode } from "react";

import type { AccessAction, AccessEvent } from "@/api/generated/types.gen";
import { accessActionSchema } from "@/api/generated/zod.gen";
import { DateRangeChips } from "@/components/date-range/date-range-chips";
import { useRangeSelection } from "@/components/date-range/use-range-selection";
import {
  ChipRow,
  FilterChip,
  IconTile,
  ListScreen,
  NoResultsState,
  Row,
  Text,
} from "@/components/ui";
import { useAccessEventsQuery } from "@/hooks/use-access-events";
import { usePersonOptions } from "@/hooks/use-people";
import { toCalendarDate } from "@/libs/calendar";
import { formatRelativeDate, formatTime } from "@/libs/date-format";

import { ACCESS_ACTIONS } from "./access-actions";

const ACTION_OPTIONS = accessActionSchema.options.map((value) => ({
  value,
  ...ACCESS_ACTIONS[value],
}));

function AccessEventRow({ event }: { event: AccessEvent }): ReactNode {
  const { label, icon, accent } = ACCESS_ACTIONS[event.action];
  const actor = [event.userName, event.deviceName].filter(Boolean).join(" · ");
  return (
    <Row
      title={label}
      subtitle={[actor, event.detail].filter(Boolean).join("\n")}
      subtitleLineLimit={0}
      leading={<IconTile icon={icon} accent={accent} />}
      badge={
        <Text variant="caption" color="secondaryText" tabular>
          {formatTime(event.at)}
        </Text>
      }
    />
  );
}

export function AccessLog({ initialUserId }: { initialUserId?: string }): ReactNode {
  const [userId, setUserId] = useState(initialUserId ?? null);
  const [action, setAction] = useState<AccessAction | null>(null);
  const { range, selection, setSelection } = useRangeSelection("allTime");
  const query = useAccessEventsQuery({ userId, action, ...range });
  const personOptions = usePersonOptions();

  function clearFilters(): void {
    setUserId(null);
    setAction(null);
    setSelection("allTime");
  }

  return (
    <ListScreen
      title="Access log"
      backLabel={initialUserId ? "Back" : "More"}
      query={query}
      items={query.data ?? []}
      getKey={(event) => event.id}
      getSection={(event) => ({ title: formatRelativeDate(toCalendarDate(new Date(event.at))) })}
      renderItem={(event) => <AccessEventRow event={event} />}
      empty={<NoResultsState onClear={clearFilters} />}
    >
      <DateRangeChips allowsAllTime selection={selection} onChange={setSelection} />
      <ChipRow>
        <FilterChip label="Person" options={personOptions} value={userId} onChange={setUserId} />
        <FilterChip label="Action" options={ACTION_OPTIONS} value={action} onChange={setAction} />
      </ChipRow>
    </ListScreen>
  );
}
