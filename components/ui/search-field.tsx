import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radius, spacing, TOUCH_TARGET, useTheme } from "@/theme";

import { BareInput } from "./bare-input";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

const MAXIMUM_SEARCH_LENGTH = 100;

type SearchFieldProps = {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
};

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="search" size={18} />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAXIMUM_SEARCH_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== "" && (
        <IconButton icon="x" label="Clear search" color="muted" onPress={() => onChangeText("")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.field,
  },
  input: { flex: 1, minHeight: TOUCH_TARGET },
});
