import { Alert } from "react-native";

import type { DialogAdapter } from "../control-types";

export const dialog: DialogAdapter = {
  requestConfirmation({ title, message, confirmLabel, cancelLabel = "Cancel", isDestructive }) {
    return new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? "destructive" : "default",
            onPress: () => resolve(true),
          },
        ],
        // Android's back button closes the dialog without pressing either button.
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    });
  },
};
