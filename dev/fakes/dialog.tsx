import { atom, createStore, useAtomValue } from "jotai";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";

import { radius, spacing, TOUCH_TARGET, typography, useTheme } from "@/theme";

interface DialogButton<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

interface OpenDialog {
  title: string;
  message?: string;
  buttons: (DialogButton<unknown> & { onPress: () => void })[];
}

const store = createStore();
const openDialogAtom = atom<OpenDialog | null>(null);

/** Stands in for any system prompt, and resolves to the value of the pressed button. */
export function showDialog<const Value>(
  title: string,
  message: string | undefined,
  buttons: DialogButton<Value>[],
): Promise<Value> {
  return new Promise((resolve) => {
    const closeWith = (value: Value) => {
      store.set(openDialogAtom, null);
      resolve(value);
    };
    store.set(openDialogAtom, {
      title,
      message,
      buttons: buttons.map((button) => ({ ...button, onPress: () => closeWith(button.value) })),
    });
  });
}

export function DialogHost() {
  const { colors } = useTheme();
  const dialog = useAtomValue(openDialogAtom, { store });
  if (!dialog) return null;

  return (
    <Modal transparent aria-label={dialog.title}>
      <View style={styles.backdrop}>
        <View
          role="alertdialog"
          aria-label={dialog.title}
          style={[styles.dialog, { backgroundColor: colors.card }]}
        >
          <Text style={[typography.section, { color: colors.text }]}>{dialog.title}</Text>
          {dialog.message ? (
            <Text style={[typography.body, { color: colors.secondaryText }]}>{dialog.message}</Text>
          ) : null}
          {dialog.buttons.map(({ label, isDestructive, onPress }) => (
            <Pressable
              key={label}
              role="button"
              onPress={onPress}
              style={[styles.button, { backgroundColor: colors.fill }]}
            >
              <Text
                style={[typography.rowTitle, { color: colors[isDestructive ? "danger" : "text"] }]}
              >
                {label}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "#0007" },
  dialog: { width: 288, padding: spacing.lg, gap: spacing.md, borderRadius: radius.headline },
  button: {
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
});
