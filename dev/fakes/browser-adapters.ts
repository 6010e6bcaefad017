import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "@/adapters/adapters-context";
import type { NetworkAdapter, SecureStoreAdapter } from "@/adapters/device-types";
import { createRandomGenerators } from "@/adapters/random-values";

import { recordPreviewCall } from "../preview-bridge";
import { camera, CameraPreview } from "./camera";
import { DatePicker } from "./date-picker";
import { files } from "./files";
import { HtmlView } from "./html-view";
import { images } from "./images";
import { Menu } from "./menu";
import { documentPicker, gallery } from "./pickers";
import { print } from "./print";
import { SheetFrame } from "./sheet-frame";
import { Switch } from "./switch";
import { biometrics, dialog, mail, share } from "./system-prompts";
import { TabBar } from "./tab-bar";

const secureStore: SecureStoreAdapter = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

const network: NetworkAdapter = {
  isConnected: async () => navigator.onLine,
  subscribe(listener) {
    const subscription = new AbortController();
    window.addEventListener("online", () => listener(true), { signal: subscription.signal });
    window.addEventListener("offline", () => listener(false), { signal: subscription.signal });
    return () => subscription.abort();
  },
};

export const browserAdapters: Adapters = {
  biometrics,
  camera,
  clipboard: {
    async copyText(text) {
      recordPreviewCall("copyText", text);
      await navigator.clipboard?.writeText(text);
    },
  },
  device: {
    name: "Browser preview",
    platform: "web",
    ...createRandomGenerators((byteCount) => crypto.getRandomValues(new Uint8Array(byteCount))),
    openSettings: async () => recordPreviewCall("openSettings", null),
  },
  dialog,
  documentPicker,
  files,
  gallery,
  haptics: { playHaptic: () => undefined },
  images,
  mail,
  network,
  print,
  secureStore,
  share,
  storage: AsyncStorage,
  CameraPreview,
  DatePicker,
  HtmlView,
  Menu,
  SheetFrame,
  Switch,
  TabBar,
};
