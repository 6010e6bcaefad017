import { createContext, use, type ReactNode } from "react";
import { Modal, StyleSheet, type ModalProps } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { useTheme } from "@/theme";

export type ModalFrameProps = { onClose: () => void; children: ReactNode };

/** Renders the frame that draws the lock and toasts inside a modal. */
export const ModalFrameContext = createContext(
  (props: ModalFrameProps): ReactNode => props.children,
);

type AppModalProps = ModalFrameProps &
  Pick<ModalProps, "aria-label" | "animationType" | "presentationStyle" | "visible" | "onDismiss">;

/**
 * Use it in place of React Native's Modal. A modal has its own native view hierarchy, so the app's
 * gesture root, insets, lock and toasts do not extend into it.
 */
export function AppModal({ onClose, children, ...modalProps }: AppModalProps): ReactNode {
  const { colors } = useTheme();
  const renderFrame = use(ModalFrameContext);
  return (
    <Modal {...modalProps} statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <SafeAreaProvider style={{ backgroundColor: colors.page }}>
          {renderFrame({ onClose, children })}
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
