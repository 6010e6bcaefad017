import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { Button, Stack, useOutcome } from "@/components/ui";
import { useCan } from "@/hooks/use-current-user";
import type { PrintableReport } from "@/hooks/use-report-document";
import { spacing } from "@/theme";

import { ReportEmailSheet } from "./report-email-sheet";
import { useMailApp } from "./use-mail-app";

type OutputKind = "print" | "share" | "mail";

export function ReportActions({ printable }: { printable: PrintableReport }): ReactNode {
  const { print, share } = useAdapters();
  const { showWarning } = useOutcome();
  const openMailApp = useMailApp(printable);
  const canSend = useCan()("report", "add");
  const [isEmailOpen, setIsEmailOpen] = useState(false);
  const { project } = printable.report;
  const customerEmail = canSend ? project?.customerEmail : null;

  const output = useMutation({
    mutationFn: async (kind: OutputKind) => {
      if (kind === "mail") return openMailApp("");
      const pdf = await print.createPdf(printable.pdfOptions);
      return kind === "print" ? print.printPdf(pdf) : share.shareFile(pdf);
    },
    networkMode: "always",
    onError: () =>
      showWarning("The PDF couldn't be created. Try again, or choose a shorter period."),
  });
  const getButtonProps = (kind: OutputKind) => ({
    disabled: output.isPending,
    loading: output.isPending && output.variables === kind,
    onPress: () => output.mutate(kind),
    style: styles.button,
  });

  return (
    <Stack direction="row" gap={spacing.sm} wrap>
      <Button variant="tinted" icon="printer" label="Print" {...getButtonProps("print")} />
      <Button variant="tinted" icon="share" label="Share" {...getButtonProps("share")} />
      <Button
        icon="mail"
        label="Email"
        {...getButtonProps("mail")}
        {...(customerEmail && { onPress: () => setIsEmailOpen(true) })}
      />
      {isEmailOpen && project && (
        <ReportEmailSheet
          project={project}
          printable={printable}
          onClose={() => setIsEmailOpen(false)}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
