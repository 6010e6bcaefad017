import { createContext, useContext, useRef, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { radius, spacing, TOUCH_TARGET, useTheme } from "@/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

const CHIP_HEIGHT = 34;
const TARGET_PADDING = (TOUCH_TARGET - CHIP_HEIGHT) / 2;

/** Scrolls the enclosing `ChipRow` until the chip of the event is in view. */
const RevealChipContext = createContext<((event: LayoutChangeEvent) => void) | null>(null);

type ChipProps = {
  label: string;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: "button" | "radio" | "checkbox";
  accessibilityLabel?: string;
  onPress: () => void;
};

export function Chip({
  label,
  selected,
  icon,
  trailingIcon,
  role = selected === undefined ? "button" : "checkbox",
  accessibilityLabel,
  onPress,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useAdapters();
  const revealChip = useContext(RevealChipContext);
  const foreground = selected ? "onPrimary" : "secondaryText";
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => {
        haptics.playHaptic("selection");
        onPress();
      }}
      onLayout={(event) => {
        if (selected && role === "radio") revealChip?.(event);
      }}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: selected ? colors.primary : colors.card }]}>
        {icon && <Icon name={icon} size={15} color={foreground} />}
        <Text
          variant="control"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={1.6}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

/** Scrolls from edge to edge of a parent that has the standard gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const { width: windowWidth } = useWindowDimensions();

  const revealChip = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const overflow = layout.x + layout.width + spacing.lg - windowWidth;
    if (overflow > 0) scrollViewRef.current?.scrollTo({ x: overflow, animated: false });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      <RevealChipContext value={revealChip}>{children}</RevealChipContext>
    </ScrollView>
  );
}

export type Choice<Value> = { value: Value; label: string; icon?: IconName };

type ChoiceChipsProps<Value> = {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Further chips, after the options. */
  children?: ReactNode;
};

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  children,
}: ChoiceChipsProps<Value>): ReactNode {
  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: TARGET_PADDING },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minWidth: TOUCH_TARGET,
    maxWidth: 260,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -TARGET_PADDING,
  },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
