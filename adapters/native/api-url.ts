import Constants from "expo-constants";

const DEVELOPMENT_API_PORT = 8000;

/**
 * Returns `configuredUrl`, or else the API on the computer that serves the bundle, which is how a
 * phone on the LAN finds the development server. A release build has no `hostUri`.
 */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error("EXPO_PUBLIC_API_URL must be set when the app is built.");
  return `http://${hostUri.replace(/:\d+$/, "")}:${DEVELOPMENT_API_PORT}`;
}
