import { onlineManager } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";

import { useTheme } from "@/theme";

/** The spinner follows the user's pull alone, so a background refetch never shows it. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const startRefresh = (): void => {
    // Offline, a refetch is paused and its promise would keep the spinner turning.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.secondaryText}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
