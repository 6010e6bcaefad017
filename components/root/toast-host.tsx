import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { LayoutAnimationConfig } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui";
import { radius, typography, useTheme } from "@/theme";

// Keeps a toast below Back, a sheet's Cancel and Save, and the actions beside a tab's title.
const HEADER_CLEARANCE = 72;

export function ToastHost(): ReactNode {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // A toast's exit animation would delay the removal of the modal around it.
    <LayoutAnimationConfig skipExiting>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.overlay]}>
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
              borderRadius: radius.card,
              backgroundColor: scheme === "dark" ? colors.fill : colors.card,
              boxShadow: "0 6px 24px rgba(0, 0, 0, 0.16)",
            },
            titleStyle: { ...typography.bodyStrong, fontWeight: "normal", color: colors.text },
          }}
        />
      </View>
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: "box-none" } });
