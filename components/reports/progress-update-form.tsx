import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { DateRangeChips } from "@/components/date-range/date-range-chips";
import { useRangeSelection } from "@/components/date-range/use-range-selection";
import { FieldLabel, FormSheet, TextField, useZodForm } from "@/components/form";
import { CardSkeleton, QueryBoundary, useDebouncedValue, useOutcome } from "@/components/ui";
import { useProgressUpdatePreviewQuery, useSendProgressUpdate } from "@/hooks/use-deliveries";
import { radius, useTheme } from "@/theme";

import { messageFormSchema } from "./message-schema";
import { MissingEmailBanner } from "./missing-email-banner";

export const PROGRESS_UPDATE_TITLE = "Progress update";

const PREVIEW_HEIGHT = 520;

export function ProgressUpdateForm({ projectId }: { projectId: string }): ReactNode {
  const { HtmlView } = useAdapters();
  const { colors } = useTheme();
  const { showSuccess } = useOutcome();
  const { range, selection, setSelection } = useRangeSelection("thisMonth");
  const form = useZodForm(messageFormSchema, { message: "" });
  const typedMessage = useDebouncedValue(useWatch({ control: form.control, name: "message" }));
  // The field reports a message that is too long when it is sent.
  const validMessage = messageFormSchema.safeParse({ message: typedMessage }).data;
  const previewQuery = useProgressUpdatePreviewQuery(projectId, { ...range, ...validMessage });
  const sendUpdate = useSendProgressUpdate(projectId);

  return (
    <FormSheet
      title={PROGRESS_UPDATE_TITLE}
      saveLabel="Send"
      form={form}
      onSave={async ({ message }) => {
        const { recipient } = await sendUpdate.mutateAsync({ ...range, message });
        showSuccess(`Sending to ${recipient}`);
      }}
    >
      <DateRangeChips selection={selection} onChange={setSelection} />
      <TextField
        multiline
        control={form.control}
        name="message"
        label="Message"
        placeholder="What should the customer know?"
      />
      <QueryBoundary query={previewQuery} skeleton={<CardSkeleton height={PREVIEW_HEIGHT} />}>
        {({ recipient, html }) => (
          <>
            {recipient === null && <MissingEmailBanner projectId={projectId} />}
            <View>
              <FieldLabel label={recipient === null ? "Preview" : `Preview for ${recipient}`} />
              <View style={[styles.preview, { borderColor: colors.separator }]}>
                <HtmlView label="Email preview" html={html} />
              </View>
            </View>
          </>
        )}
      </QueryBoundary>
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: PREVIEW_HEIGHT,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: "hidden",
  },
});
