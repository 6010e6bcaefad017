import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton, Stack, Text } from "@/components/ui";
import { spacing, useTheme } from "@/theme";

// Keeps the button below the focused field clear of the keyboard too.
const KEYBOARD_CLEARANCE = 110;

type AuthScreenProps = {
  mark: ReactNode;
  title: string;
  subtitle: string;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
};

/** The layout of the screens before Home: a centered heading, a form, and links at the bottom. */
export function AuthScreen(props: AuthScreenProps): ReactNode {
  const { mark, title, subtitle, onBack, footer, children } = props;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.page, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {onBack && (
          <View style={styles.back}>
            <IconButton icon="chevron-left" label="Back" onPress={onBack} />
          </View>
        )}
        <View style={styles.topSpace} />
        <View style={styles.heading}>
          <View style={styles.mark}>{mark}</View>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="secondaryText" align="center">
            {subtitle}
          </Text>
        </View>
        <Stack gap={10}>{children}</Stack>
        <View style={styles.footer}>{footer}</View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  back: { position: "absolute", top: spacing.xs, left: spacing.xs, zIndex: 1 },
  topSpace: { flexGrow: 1, minHeight: spacing.lg, maxHeight: 88 },
  heading: {
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingBottom: 28,
  },
  mark: { paddingBottom: spacing.lg },
  footer: { flexGrow: 1, justifyContent: "flex-end", paddingTop: spacing.md },
});
