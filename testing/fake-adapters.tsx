import { Tabs } from "expo-router/js-tabs";
import { randomBytes } from "node:crypto";
import { Fragment, useEffect, useImperativeHandle, useState } from "react";
import { Pressable, Text, TextInput, View } from "react-native";

import type { Adapters } from "@/adapters/adapters-context";
import type {
  CameraPreviewProps,
  DatePickerProps,
  HtmlViewProps,
  MenuProps,
  SwitchProps,
  TabBarProps,
} from "@/adapters/control-types";
import { createRandomGenerators } from "@/adapters/random-values";

import { createFakeFiles } from "./fake-files";
import { createFakeStorage } from "./fake-storage";

function Menu({ label, items, children }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        items.map((item) => (
          <Text
            key={item.title}
            role="menuitem"
            onPress={() => {
              setIsOpen(false);
              item.onSelect();
            }}
          >
            {item.title}
          </Text>
        ))}
    </View>
  );
}

function DatePicker({ label, value, onChange, onDismiss }: DatePickerProps) {
  function confirmDate(date: string) {
    onChange(date);
    onDismiss();
  }
  return <TextInput aria-label={label} value={value} onChangeText={confirmDate} />;
}

function HtmlView({ label, html }: HtmlViewProps) {
  return <Text aria-label={label}>{html}</Text>;
}

function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
    />
  );
}

function TabBar({ tabs }: TabBarProps) {
  return (
    <Tabs screenOptions={{ headerShown: false }}>
      {tabs.map((tab) => (
        <Tabs.Protected key={tab.routeName} guard={!tab.isHidden}>
          <Tabs.Screen name={tab.routeName} options={{ tabBarAccessibilityLabel: tab.label }} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnected(value: boolean) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

/** In-memory adapters. Pass the same object to a second render to simulate a relaunch. */
export function createFakeAdapters() {
  const files = createFakeFiles();
  const network = createFakeNetwork();

  function CameraPreview({ ref, onReady }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: () => files.writeTemporaryFile("photo.jpg", "image/jpeg", "photo"),
    }));
    useEffect(() => onReady(), [onReady]);
    return null;
  }

  const adapters: Adapters = {
    biometrics: {
      getEnrolledKind: jest.fn(async () => "faceId" as const),
      authenticate: jest.fn(async () => "success" as const),
    },
    camera: { requestPermission: jest.fn(async () => true) },
    clipboard: { copyText: jest.fn(async () => undefined) },
    device: {
      name: "Test phone",
      platform: "ios",
      ...createRandomGenerators((byteCount) => new Uint8Array(randomBytes(byteCount))),
      openSettings: jest.fn(async () => undefined),
    },
    dialog: { requestConfirmation: jest.fn(async () => true) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    files,
    gallery: { pickImages: jest.fn(async () => []), getPendingImages: jest.fn(async () => []) },
    haptics: { playHaptic: jest.fn() },
    images: {
      resizeImage: jest.fn(async (uri, { format }) => ({
        uri,
        name: `image.${format}`,
        mimeType: `image/${format}`,
      })),
    },
    mail: {
      isAvailable: jest.fn(async () => true),
      composeMail: jest.fn(async () => "sent" as const),
    },
    network,
    print: {
      createPdf: jest.fn(({ fileName, html }) =>
        files.writeTemporaryFile(fileName, "application/pdf", html),
      ),
      printPdf: jest.fn(async () => undefined),
    },
    secureStore: createFakeStorage(),
    share: { shareFile: jest.fn(async () => undefined), shareText: jest.fn(async () => undefined) },
    storage: createFakeStorage(),
    CameraPreview,
    DatePicker,
    HtmlView,
    Menu,
    SheetFrame: Fragment,
    Switch,
    TabBar,
  };
  return { ...jest.mocked(adapters), network };
}
