import type { ReactNode } from "react";

import type { ProjectRate } from "@/api/generated/types.gen";
import { Avatar, Banner, EmptyState, ListScreen, Row, useEditor } from "@/components/ui";
import { useCan, useCurrentUser } from "@/hooks/use-current-user";
import { useProjectOptionsQuery, useProjectRatesQuery } from "@/hooks/use-projects";
import { formatMoney } from "@/libs/number-format";

import { ProjectRateForm } from "./project-rate-form";

function describeRate({ hourlyRate, defaultHourlyRate }: ProjectRate, currency: string): string {
  if (hourlyRate === null) return defaultHourlyRate === null ? "No rate" : "Usual rate";
  if (defaultHourlyRate === null) return "Project rate";
  return `Project rate · usually ${formatMoney(defaultHourlyRate, currency)}`;
}

export function ProjectRateList({ projectId }: { projectId: string }): ReactNode {
  const canEdit = useCan()("project", "update");
  const { baseCurrency } = useCurrentUser().organization;
  const project = useProjectOptionsQuery().data?.find(({ id }) => id === projectId);
  const ratesQuery = useProjectRatesQuery(projectId);
  const editor = useEditor<ProjectRate>();

  const renderRate = (rate: ProjectRate): ReactNode => {
    const effectiveRate = rate.hourlyRate ?? rate.defaultHourlyRate;
    return (
      <Row
        leading={<Avatar id={rate.userId} name={rate.userName} />}
        title={rate.userName}
        subtitle={describeRate(rate, baseCurrency)}
        figure={effectiveRate && formatMoney(effectiveRate, baseCurrency)}
        chevron={canEdit}
        onPress={canEdit ? () => editor.edit(rate) : undefined}
      />
    );
  };

  return (
    <>
      <ListScreen
        backLabel="Project"
        title="Hourly rates"
        subtitle={project?.name}
        query={ratesQuery}
        items={ratesQuery.data ?? []}
        getKey={(rate) => rate.userId}
        renderItem={renderRate}
        empty={
          <EmptyState
            icon="users"
            title="Nobody works here yet"
            message="People of this project's branch appear here."
          />
        }
      >
        {ratesQuery.data && (
          <Banner message="A project rate replaces a person’s usual rate here. Time that is already submitted keeps its rate." />
        )}
      </ListScreen>
      {editor.record && (
        <ProjectRateForm projectId={projectId} rate={editor.record} onClose={editor.close} />
      )}
    </>
  );
}
