import { useAdapters } from "@/adapters/adapters-context";
import { useOutcome } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useRecordMailAppDelivery } from "@/hooks/use-deliveries";
import type { PrintableReport } from "@/hooks/use-report-document";
import { formatReportPeriod } from "@/libs/report-document/dates";
import { getReportSubject } from "@/libs/report-document/summary";

/**
 * Returns a function that opens the phone's mail app with the report attached, or the share sheet
 * where no mail account is set up. It resolves to false when the user discards the email.
 */
export function useMailApp({
  report,
  pdfOptions,
}: PrintableReport): (message: string) => Promise<boolean> {
  const { mail, print, share } = useAdapters();
  const { showWarning } = useOutcome();
  const canRecord = useCan()("report", "add");
  const recordDelivery = useRecordMailAppDelivery();
  const { project, startDate, endDate } = report;

  return async (message) => {
    const pdf = await print.createPdf(pdfOptions);
    if (!(await mail.isAvailable())) {
      await share.shareFile(pdf);
      return true;
    }
    const result = await mail.composeMail({
      recipients: project?.customerEmail ? [project.customerEmail] : [],
      subject: `${getReportSubject(report)}: report for ${formatReportPeriod(report)}`,
      body: message,
      attachments: [pdf],
    });
    if (result === "notSent") return false;
    if (project?.customerName && canRecord) {
      await recordDelivery
        .mutateAsync({ projectId: project.id, startDate, endDate })
        .catch(() => showWarning("This email couldn't be added to the project's history."));
    }
    return true;
  };
}
