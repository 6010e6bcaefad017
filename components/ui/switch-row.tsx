import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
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
  const { Switch } = useAdapters();
  const { colors } = useTheme();
  return (
    <Row
      plain
      title={title}
      subtitle={subtitle}
      leading={leading}
      trailing={
        <View style={styles.switch}>
          <Switch
            label={title}
            onColor={colors.headline}
            offColor={colors.separator}
            {...switchProps}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ switch: { marginHorizontal: 5 } });
