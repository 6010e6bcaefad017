import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Icon, RowGroup, Touchable } from "@/components/ui";
import { radius, spacing, THEME_COLOR_PRESETS, TOUCH_TARGET } from "@/theme";

import { FieldLabel } from "./field-message";
import type { FieldProps } from "./field-props";
import { InlineTextField } from "./inline-text-field";

/** Holds "#RRGGBB". Validate it with `hexColorSchema`, since the user can type any text. */
export function ColorField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>): ReactNode {
  const { field } = useController({ control, name });
  const selectedColor: string = field.value.toUpperCase();
  return (
    <View>
      <FieldLabel label={label} />
      <RowGroup>
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
          {THEME_COLOR_PRESETS.map((preset) => (
            <Touchable
              key={preset.color}
              role="radio"
              aria-label={preset.name}
              aria-checked={preset.color === selectedColor}
              onPress={() => field.onChange(preset.color)}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: preset.color }]}>
                {preset.color === selectedColor && <Icon name="check" color="onAccent" />}
              </View>
            </Touchable>
          ))}
        </View>
        <InlineTextField
          control={control}
          name={name}
          label="Hex code"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={7}
        />
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs, padding: spacing.md },
  target: {
    width: "20%",
    height: TOUCH_TARGET + 4,
    alignItems: "center",
    justifyContent: "center",
  },
  swatch: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
