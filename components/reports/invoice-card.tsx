import type { ReactNode } from "react";

import type { InvoiceStatus, InvoiceTotal, Report } from "@/api/generated/types.gen";
import {
  Banner,
  Button,
  IconTile,
  Row,
  RowGroup,
  RowMenu,
  useConfirmedAction,
} from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import { useSetInvoiced } from "@/hooks/use-reports";
import { formatCount, formatMoney } from "@/libs/number-format";
import type { ReportOptions } from "@/libs/report-options";

type InvoiceCardProps = {
  report: Report;
  options: ReportOptions;
  /** `report` still belongs to earlier options. */
  isOutdated: boolean;
};

function formatEntryCount({ entryCount }: InvoiceTotal): string {
  return formatCount(entryCount, "billable entry", "billable entries");
}

/** What is invoiced and what is waiting, for a report of one customer project. */
export function InvoiceCard(props: InvoiceCardProps): ReactNode {
  const { project, invoiceStatus } = props.report;
  const canMark = useCan()("report", "update");
  if (!project && canMark && props.options.uninvoicedOnly) {
    return <Banner message="Choose a project to mark its entries as invoiced." />;
  }
  if (!project || !invoiceStatus) return null;
  return <InvoiceRows {...props} projectId={project.id} status={invoiceStatus} />;
}

function InvoiceRows(
  props: InvoiceCardProps & { projectId: string; status: InvoiceStatus },
): ReactNode {
  const { report, options, isOutdated, projectId, status } = props;
  const { waiting, invoiced } = status;
  const canMark = useCan()("report", "update");
  const setInvoiced = useSetInvoiced(projectId);
  const runConfirmed = useConfirmedAction();

  function markEntries(total: InvoiceTotal, isInvoiced: boolean): Promise<boolean> {
    const { startDate, endDate, type, userId } = options;
    const marking = {
      startDate,
      endDate,
      type,
      userId,
      expectedEntryCount: total.entryCount,
      expectedAmount: total.amount,
    };
    const stateName = isInvoiced ? "invoiced" : "not invoiced";
    return runConfirmed({
      title: `Mark ${formatMoney(total.amount, report.currency)} as ${stateName}?`,
      message: `This applies to ${formatEntryCount(total)} approved for this report.`,
      confirmLabel: `Mark as ${stateName}`,
      destructive: false,
      run: () => setInvoiced.mutateAsync({ isInvoiced, marking }),
      successMessage: `Marked as ${stateName}`,
    });
  }

  const undoAction = { label: "Mark as not invoiced", onPress: () => markEntries(invoiced, false) };
  return (
    <>
      <RowGroup>
        {waiting.entryCount > 0 && (
          <Row
            title="Not invoiced"
            subtitle={formatEntryCount(waiting)}
            leading={<IconTile icon="file-text" accent="orange" />}
            figure={formatMoney(waiting.amount, report.currency)}
          />
        )}
        {invoiced.entryCount > 0 && (
          <Row
            title="Invoiced"
            subtitle={formatEntryCount(invoiced)}
            leading={<IconTile icon="check" accent="teal" />}
            figure={formatMoney(invoiced.amount, report.currency)}
            trailing={
              canMark && !isOutdated && <RowMenu label="Invoiced options" actions={[undoAction]} />
            }
          />
        )}
      </RowGroup>
      {canMark && waiting.entryCount > 0 && (
        <Button
          variant="tinted"
          label="Mark as invoiced"
          disabled={isOutdated}
          loading={setInvoiced.isPending}
          onPress={() => markEntries(waiting, true)}
        />
      )}
    </>
  );
}
