import { registerRootComponent } from "expo";
import { createElement } from "react";

import { resolveApiUrl } from "@/adapters/native/api-url";
import { nativeAdapters } from "@/adapters/native/native-adapters";
import { Application } from "@/components/root/application";

const apiUrl = resolveApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(Application, { adapters: nativeAdapters, apiUrl }));
