import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { AppModal, IconButton, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { spacing, ThemeProvider, TOUCH_TARGET } from "@/theme";

type FullScreenModalProps = {
  title: string;
  /** One icon button, opposite Close. */
  action?: ReactNode;
  /** False starts the closing animation, at whose end iOS calls `onDismiss`. */
  isVisible?: boolean;
  onDismiss?: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** The frame of the camera and the viewer. It is dark in both appearances, and covers a form sheet. */
export function FullScreenModal(props: FullScreenModalProps): ReactNode {
  const { title, action, isVisible = true, onDismiss, onClose, children } = props;
  const { themeColor } = useCurrentUser().organization;
  return (
    <ThemeProvider appearance="dark" themeColor={themeColor}>
      <AppModal
        aria-label={title}
        visible={isVisible}
        animationType="fade"
        onDismiss={onDismiss}
        onClose={onClose}
      >
        <StatusBar style="light" />
        <SafeAreaView style={styles.fill}>
          <View style={styles.header}>
            <IconButton icon="x" label="Close" color="text" onPress={onClose} />
            <Text role="heading" variant="rowTitle" align="center" style={styles.fill}>
              {title}
            </Text>
            <View style={styles.action}>{action}</View>
          </View>
          {children}
        </SafeAreaView>
      </AppModal>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  action: { width: TOUCH_TARGET },
});
