import { existsSync } from "node:fs";
import path from "node:path";

export const ROOT_DIRECTORY = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv", "bin", "python");

/** Lets Expo's commands run where its servers are unreachable. */
export const EXPO_ENVIRONMENT = {
  BROWSER: "none",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_OFFLINE: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function requireServerPackages(): void {
  if (existsSync(PYTHON_PATH)) return;
  console.error("server/.venv is missing. Install the server's packages as README.md describes.");
  process.exit(1);
}
