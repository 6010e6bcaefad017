import type { ReactNode } from "react";
import { Toaster } from "sonner-native";

import { Icon } from "@/components/ui";
import { radius, typography, useTheme } from "@/theme";

export function ToastHost(): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <Toaster
      theme={scheme}
      position="top-center"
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
  );
}
