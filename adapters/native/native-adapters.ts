import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Adapters } from "../adapters-context";
import { biometrics } from "./biometrics";
import { camera, CameraPreview } from "./camera";
import { clipboard } from "./clipboard";
import { DatePicker } from "./date-picker";
import { device } from "./device";
import { dialog } from "./dialog";
import { documentPicker } from "./document-picker";
import { files } from "./files";
import { gallery } from "./gallery";
import { haptics } from "./haptics";
import { HtmlView } from "./html-view";
import { images } from "./images";
import { mail } from "./mail";
import { Menu } from "./menu";
import { network } from "./network";
import { print } from "./print";
import { secureStore } from "./secure-store";
import { share } from "./share";
import { SheetFrame } from "./sheet-frame";
import { Switch } from "./switch";
import { TabBar } from "./tab-bar";

export const nativeAdapters: Adapters = {
  biometrics,
  camera,
  clipboard,
  device,
  dialog,
  documentPicker,
  files,
  gallery,
  haptics,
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
