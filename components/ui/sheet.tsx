import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/adapters-context";
import { spacing, useTheme } from "@/theme";

import { AppModal } from "./app-modal";
import { goBack } from "./navigation";
import { Stack } from "./stack";
import { NoPermissionState } from "./states";
import { Text } from "./text";
import { TextButton, type Action } from "./text-button";

type SheetProps = {
  title: string;
  cancelLabel?: string;
  /** Defaults to going back. */
  onClose?: () => void;
  action?: Action;
  /** Stays in view between the header and the content. */
  pinned?: ReactNode;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
};

/** The content of a sheet. Its header is drawn here, so that routes and modals share it. */
export function Sheet({
  title,
  cancelLabel = "Cancel",
  onClose = goBack,
  action,
  pinned,
  footer,
  scrolls = true,
  children,
}: SheetProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    // Not collapsable: iOS's form sheet stretches a scroll view that is its direct native child.
    <View collapsable={false} style={[styles.fill, { backgroundColor: colors.page }]}>
      <View style={styles.header}>
        <View style={styles.headerStart}>
          <TextButton label={cancelLabel} onPress={onClose} />
        </View>
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={styles.headerEnd}>{action && <TextButton strong {...action} />}</View>
      </View>
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      {scrolls ? (
        <KeyboardAwareScrollView
          bottomOffset={spacing.xl * 2}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
        >
          <Stack>{children}</Stack>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>{footer}</View>
      ) : null}
    </View>
  );
}

/** Takes the place of a form that the user's role may not open. */
export function NoPermissionSheet({ title }: { title: string }): ReactNode {
  return (
    <Sheet title={title} cancelLabel="Close">
      <NoPermissionState />
    </Sheet>
  );
}

/**
 * A sheet without a route: render it while it is open. A native modal is presented by the nearest
 * view controller on iOS and is a window of its own on Android, so it also covers a form sheet.
 */
export function ModalSheet(props: SheetProps & { onClose: () => void }): ReactNode {
  const { SheetFrame } = useAdapters();
  return (
    <AppModal
      aria-label={props.title}
      animationType="slide"
      presentationStyle="pageSheet"
      onClose={props.onClose}
    >
      <SheetFrame>
        <SafeAreaView edges={["top"]} style={styles.fill}>
          <Sheet {...props} />
        </SafeAreaView>
      </SheetFrame>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  headerStart: { minWidth: 64, alignItems: "flex-start" },
  headerEnd: { minWidth: 64, alignItems: "flex-end" },
  title: { flex: 1, minWidth: 0 },
  pinned: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
