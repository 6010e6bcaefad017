import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { Banner, CardSkeleton, QueryBoundary, Screen } from "@/components/ui";
import { ScreenFrame, ScreenHeading } from "@/components/ui/screen-frame";
import { useReportDocument } from "@/hooks/use-report-document";
import type { ReportOptions } from "@/libs/report-options";
import { radius, spacing } from "@/theme";

import { ReportActions } from "./report-actions";

const PREVIEW_LAYOUT = { title: "Preview", backLabel: "Reports" };

export function ReportPreview({ options }: { options: ReportOptions }): ReactNode {
  const { HtmlView } = useAdapters();
  const { query, receiptProgress } = useReportDocument(options);

  if (query.data === undefined) {
    const skeleton = (
      <>
        {receiptProgress && (
          <Banner
            icon="image"
            message={`Adding receipt ${receiptProgress.doneCount + 1} of ${receiptProgress.totalCount}`}
          />
        )}
        <CardSkeleton height={460} />
      </>
    );
    return (
      <Screen {...PREVIEW_LAYOUT}>
        <QueryBoundary query={query} skeleton={skeleton}>
          {() => null}
        </QueryBoundary>
      </Screen>
    );
  }

  // The document scrolls and zooms by itself, so the screen around it does not.
  const layout = { ...PREVIEW_LAYOUT, footer: <ReportActions printable={query.data} /> };
  return (
    <ScreenFrame layout={layout}>
      <View style={styles.content}>
        <ScreenHeading layout={layout} />
        <View style={styles.document}>
          <HtmlView label="Report preview" html={query.data.pdfOptions.html} />
        </View>
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  document: { flex: 1, borderRadius: radius.card, overflow: "hidden" },
});
