import { createContext, use, type ComponentType, type PropsWithChildren } from "react";

import type {
  CameraPreviewProps,
  DatePickerProps,
  DialogAdapter,
  HtmlViewProps,
  MenuProps,
  SwitchProps,
  TabBarProps,
} from "./control-types";
import type {
  BiometricsAdapter,
  CameraAdapter,
  ClipboardAdapter,
  DeviceAdapter,
  DocumentPickerAdapter,
  FilesAdapter,
  GalleryAdapter,
  HapticsAdapter,
  ImagesAdapter,
  MailAdapter,
  NetworkAdapter,
  PrintAdapter,
  SecureStoreAdapter,
  ShareAdapter,
  StorageAdapter,
} from "./device-types";

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export interface Adapters {
  biometrics: BiometricsAdapter;
  camera: CameraAdapter;
  clipboard: ClipboardAdapter;
  device: DeviceAdapter;
  dialog: DialogAdapter;
  documentPicker: DocumentPickerAdapter;
  files: FilesAdapter;
  gallery: GalleryAdapter;
  haptics: HapticsAdapter;
  images: ImagesAdapter;
  mail: MailAdapter;
  network: NetworkAdapter;
  print: PrintAdapter;
  secureStore: SecureStoreAdapter;
  share: ShareAdapter;
  storage: StorageAdapter;

  CameraPreview: ComponentType<CameraPreviewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
  Menu: ComponentType<MenuProps>;
  /** Surrounds the content of every form sheet. */
  SheetFrame: ComponentType<PropsWithChildren>;
  Switch: ComponentType<SwitchProps>;
  TabBar: ComponentType<TabBarProps>;
}

export const AdaptersContext = createContext<Adapters | null>(null);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (adapters === null) throw new Error("useAdapters requires an AdaptersContext provider.");
  return adapters;
}
