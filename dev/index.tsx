import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { Application } from "@/components/root/application";

import { browserAdapters } from "./fakes/browser-adapters";
import { DialogHost } from "./fakes/dialog";
import { readPreviewSetting } from "./preview-bridge";

const apiUrl = readPreviewSetting("apiUrl") ?? `http://${window.location.hostname}:8000`;

registerRootComponent(() => (
  <Application adapters={browserAdapters} apiUrl={apiUrl}>
    <DialogHost />
  </Application>
));
