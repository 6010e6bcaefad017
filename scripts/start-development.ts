/** Prepares the database, then runs the API, the worker and both bundlers until one of them ends. */

import concurrently from "concurrently";
import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";

import demoLogins from "../dev/demo-logins.json";
import { EXPO_ENVIRONMENT, PYTHON_PATH, requireServerPackages, SERVER_DIRECTORY } from "./project";

const API_PORT = 8000;
const PHONE_BUNDLER_PORT = 8081;
const PREVIEW_PORT = 8082;

function prepareDatabase(): void {
  const { status } = spawnSync(PYTHON_PATH, ["-m", "dev.prepare", ...process.argv.slice(2)], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(status ?? 1);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((entry) => entry?.family === "IPv4" && !entry.internal);
  return lanAddress?.address ?? "localhost";
}

function printSummary(): void {
  const loginLines = demoLogins.logins.map(
    ({ email, role, authorized }) =>
      `    ${email.padEnd(20)} ${role}${authorized ? "" : " (stops at Device Pending)"}`,
  );
  console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Phone            exp://${findLanAddress()}:${PHONE_BUNDLER_PORT}
  API              http://localhost:${API_PORT}

  Demo logins, all with the password ${demoLogins.password}
${loginLines.join("\n")}

  Ctrl-C stops everything.
`);
}

function startProcesses(): void {
  const server = { cwd: SERVER_DIRECTORY, env: { PYTHONUNBUFFERED: "1" } };
  const { result } = concurrently(
    [
      {
        name: "api",
        // 0.0.0.0 makes the API reachable from a phone on the LAN.
        command: `.venv/bin/python -m uvicorn --factory dev.api:create_dev_app --host 0.0.0.0 --port ${API_PORT} --reload --no-access-log --timeout-graceful-shutdown 2`,
        ...server,
      },
      { name: "worker", command: ".venv/bin/python -m dev.worker", ...server },
      { name: "phone", command: `expo start --port ${PHONE_BUNDLER_PORT}`, env: EXPO_ENVIRONMENT },
      {
        name: "preview",
        command: `expo start dev --web --port ${PREVIEW_PORT}`,
        env: EXPO_ENVIRONMENT,
      },
    ],
    { killOthersOn: ["success", "failure"], killTimeout: 5_000, prefixColors: ["auto"] },
  );
  result.catch(() => (process.exitCode = 1));
}

requireServerPackages();
prepareDatabase();
printSummary();
startProcesses();
