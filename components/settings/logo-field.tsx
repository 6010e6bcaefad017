import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { FieldMessage, type FieldProps } from "@/components/form";
import { StoredImage } from "@/components/media/stored-image";
import { Icon, IconButton, Row, RowGroup, useOutcome } from "@/components/ui";
import { useImageUpload } from "@/hooks/use-image-upload";
import { radius, spacing, useTheme } from "@/theme";

type LogoFieldProps<Values extends FieldValues> = FieldProps<Values> & { hint: string };

/** Holds the key of an uploaded image, or null. */
export function LogoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: LogoFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { colors } = useTheme();
  const upload = useImageUpload("logo");
  const { showError } = useOutcome();
  const logoKey: string | null = field.value;

  const chooseLogo = (): Promise<void> =>
    upload.mutateAsync().then((key) => field.onChange(key ?? logoKey), showError);

  // Logos are drawn for a white background, in dark mode too.
  const backgroundColor = logoKey ? colors.onAccent : colors.primaryTint;
  return (
    <View>
      <RowGroup>
        <Row
          title={`${logoKey ? "Change" : "Add"} ${label.toLowerCase()}`}
          subtitle={upload.isPending ? "Uploading…" : hint}
          disabled={upload.isPending}
          onPress={chooseLogo}
          leading={
            <View style={[styles.tile, { backgroundColor }]}>
              {upload.isPending ? (
                <ActivityIndicator aria-hidden color={colors.muted} />
              ) : logoKey ? (
                <StoredImage fileKey={logoKey} contentFit="contain" style={styles.logo} />
              ) : (
                <Icon name="image" size={24} color="primary" />
              )}
            </View>
          }
          trailing={
            logoKey && (
              <IconButton
                icon="trash-2"
                color="danger"
                label={`Remove ${label.toLowerCase()}`}
                onPress={() => field.onChange(null)}
              />
            )
          }
        />
      </RowGroup>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xs,
    borderRadius: radius.field,
  },
  logo: { width: "100%", height: "100%", borderRadius: 8 },
});
