import type { ReactNode } from "react";

import type { ReportProject } from "@/api/generated/types.gen";
import { FormModal, TextField, useZodForm } from "@/components/form";
import { IconTile, Row, RowGroup, useOutcome } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { useEmailReport } from "@/hooks/use-deliveries";
import type { PrintableReport } from "@/hooks/use-report-document";
import { formatReportPeriod } from "@/libs/report-document/dates";
import { getReportName } from "@/libs/report-document/summary";

import { messageFormSchema } from "./message-schema";
import { useMailApp } from "./use-mail-app";

type ReportEmailSheetProps = {
  project: ReportProject;
  printable: PrintableReport;
  onClose: () => void;
};

export function ReportEmailSheet({
  project,
  printable,
  onClose,
}: ReportEmailSheetProps): ReactNode {
  const { user } = useCurrentUser();
  const { showSuccess } = useOutcome();
  const emailReport = useEmailReport(project.id, printable);
  const openMailApp = useMailApp(printable);
  const form = useZodForm(messageFormSchema, { message: "" });

  return (
    <FormModal
      title="Email report"
      saveLabel="Send"
      form={form}
      onSave={async ({ message }) => {
        await emailReport.mutateAsync(message);
        showSuccess(`Sending to ${project.customerEmail}`);
      }}
      footerAction={{
        label: "Use my mail app instead",
        variant: "tinted",
        onSave: ({ message }) => openMailApp(message),
      }}
      onClose={onClose}
    >
      <RowGroup>
        <Row
          title={project.customerName ?? "Customer"}
          subtitle={project.customerEmail}
          leading={<IconTile icon="mail" accent="blue" />}
        />
        <Row
          title={getReportName(printable.report)}
          subtitle={`PDF · ${formatReportPeriod(printable.report)}`}
          leading={<IconTile icon="paperclip" accent="violet" />}
        />
      </RowGroup>
      <TextField
        multiline
        control={form.control}
        name="message"
        label="Message"
        placeholder="Your report for this period is attached."
        hint={`Replies go to ${user.email}.`}
      />
    </FormModal>
  );
}
