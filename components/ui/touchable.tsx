import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

type TouchableProps = Omit<PressableProps, "style" | "onPress"> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Touchable({ onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // The press event is dropped, so that `onPress={mutate}` does not send it as the input.
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
