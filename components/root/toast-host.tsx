import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LayoutAnimationConfig } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui";
import { radius, spacing, ThemeProvider, typography, useTheme } from "@/theme";

// Keeps a toast below Back, a sheet's Cancel and Save, and the actions beside a tab's title.
const HEADER_CLEARANCE = 72;

function StyledToaster(): ReactNode {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={scheme}
      position="top-center"
      offset={insets.top + HEADER_CLEARANCE}
      // On iOS that overlay confines VoiceOver to the toast.
      fullWindowOverlay={false}
      duration={3000}
      visibleToasts={2}
      icons={{
        success: <Icon name="check-circle" color="success" />,
        warning: <Icon name="alert-triangle" color="warning" />,
        error: <Icon name="alert-circle" color="danger" />,
      }}
      toastOptions={{
        style: {
          marginHorizontal: spacing.lg * 2,
          borderRadius: radius.card,
          backgroundColor: colors.fill,
          boxShadow: "0 6px 24px rgba(0, 0, 0, 0.24)",
        },
        titleStyle: { ...typography.bodyStrong, fontWeight: "normal", color: colors.text },
      }}
    />
  );
}

/** Toasts are dark in both appearances, so that they stand out from the cards below them. */
export function ToastHost(): ReactNode {
  return (
    // A toast's exit animation would delay the removal of the modal around it.
    <LayoutAnimationConfig skipExiting>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.overlay]}>
        <ThemeProvider appearance="dark">
          <StyledToaster />
        </ThemeProvider>
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: "box-none" } });
