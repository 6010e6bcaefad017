import type { ReactNode } from "react";
import { StyleSheet, Switch } from "react-native";

import { useTheme } from "@/theme";

import { Row } from "./row";

type SwitchRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function SwitchRow({ title, subtitle, leading, ...switchProps }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      plain
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <Switch
          aria-label={title}
          trackColor={{ false: colors.separator, true: colors.headline }}
          thumbColor={colors.onHeadline}
          style={styles.switch}
          {...switchProps}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginHorizontal: 5 } });
