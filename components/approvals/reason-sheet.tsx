import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";

import { FormModal, TextField, useZodForm } from "@/components/form";
import { Chip, Text } from "@/components/ui";
import { spacing } from "@/theme";

const reasonFormSchema = z.object({
  reason: z.string().trim().min(3, "Give a reason of at least 3 characters.").max(500),
});

type ReasonSheetProps = {
  title: string;
  description: string;
  actionLabel: string;
  /** Common reasons, which one tap puts into the field. */
  suggestions: string[];
  onSubmit: (reason: string) => Promise<void>;
  onClose: () => void;
};

export function ReasonSheet(props: ReasonSheetProps): ReactNode {
  const { title, description, actionLabel, suggestions, onSubmit, onClose } = props;
  const form = useZodForm(reasonFormSchema, { reason: "" });
  const fillReason = (reason: string): void =>
    form.setValue("reason", reason, { shouldDirty: true, shouldValidate: true });

  return (
    <FormModal
      title={title}
      saveLabel={actionLabel}
      form={form}
      onSave={({ reason }) => onSubmit(reason)}
      onClose={onClose}
    >
      <Text color="secondaryText" style={styles.description}>
        {description}
      </Text>
      <TextField control={form.control} name="reason" label="Reason" multiline autoFocus />
      <View style={styles.suggestions}>
        {suggestions.map((reason) => (
          <Chip key={reason} label={reason} onPress={() => fillReason(reason)} />
        ))}
      </View>
    </FormModal>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.lg },
  suggestions: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
