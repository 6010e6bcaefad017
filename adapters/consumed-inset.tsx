import { useMemo, type PropsWithChildren } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

/** Reports no inset on `edge` to content whose container already keeps clear of that edge. */
export function ConsumedInset({ edge, children }: PropsWithChildren<{ edge: "top" | "bottom" }>) {
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(() => ({ ...insets, [edge]: 0 }), [insets, edge]);
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}
