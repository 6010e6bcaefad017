import type { MaterialIcon, SFSymbolIcon } from "expo-router/unstable-native-tabs";
import type { ReactNode, Ref } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import type { LocalFile } from "./device-types";

export interface TabDefinition {
  routeName: string;
  label: string;
  featherIcon: "home" | "clock" | "credit-card" | "briefcase" | "menu";
  systemIcon: SFSymbolIcon & MaterialIcon;
  isHidden: boolean;
}

export interface TabBarProps {
  tabs: TabDefinition[];
  colors: { active: string; inactive: string; background: string; indicator: string };
}

export interface MenuItem {
  title: string;
  onSelect: () => void;
  isDestructive?: boolean;
  /** Shows a check mark. */
  isSelected?: boolean;
}

export interface MenuProps {
  /** The accessible name of the trigger. */
  label: string;
  items: MenuItem[];
  /** Lays the menu out in its parent. Without it, the trigger takes the size of its content. */
  style?: StyleProp<ViewStyle>;
  /** The trigger. It must not handle presses itself. */
  children: ReactNode;
}

/**
 * Mount it while the user is choosing: iOS shows an inline calendar and Android opens a dialog.
 * Unmount it on `onDismiss`, which the dialog calls after `onChange` too. The calendar never calls
 * it, because its month wheel also reports changes. Dates are `YYYY-MM-DD`.
 */
export interface DatePickerProps {
  label: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accentColor: string;
  onChange: (date: string) => void;
  onDismiss: () => void;
}

export interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  onColor: string;
  offColor: string;
}

export interface HtmlViewProps {
  label: string;
  /** A self-contained document. Scripts do not run and links do not open. */
  html: string;
  style?: StyleProp<ViewStyle>;
}

export interface CameraHandle {
  /** Call it after `onReady`. Resolves to a JPEG in the purgeable cache. */
  takePhoto(): Promise<LocalFile>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isFlashOn: boolean;
  onReady: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogAdapter {
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}
