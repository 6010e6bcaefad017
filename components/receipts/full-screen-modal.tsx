import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { IconButton, Text } from "@/components/ui";
import { useCurrentUser } from "@/hooks/use-current-user";
import { spacing, ThemeProvider, TOUCH_TARGET, useTheme } from "@/theme";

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
export function FullScreenModal({
  isVisible = true,
  onDismiss,
  ...props
}: FullScreenModalProps): ReactNode {
  const { themeColor } = useCurrentUser().organization;
  return (
    <Modal
      aria-label={props.title}
      visible={isVisible}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onDismiss={onDismiss}
      onRequestClose={props.onClose}
    >
      <StatusBar style="light" />
      <ThemeProvider appearance="dark" themeColor={themeColor}>
        {/* On Android a modal is a window of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.fill}>
          <ModalContent {...props} />
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

function ModalContent({ title, action, onClose, children }: FullScreenModalProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SafeAreaProvider style={{ backgroundColor: colors.page }}>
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
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.sm },
  action: { width: TOUCH_TARGET },
});
