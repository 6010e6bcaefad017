import { expect } from "@playwright/test";
import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, mkdtempSync, openSync, rmSync } from "node:fs";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import serveFiles from "serve-handler";

import {
  EXPO_ENVIRONMENT,
  PYTHON_PATH,
  requireServerPackages,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
} from "../../scripts/project";

const runFile = promisify(execFile);

const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev", "dist");
const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, "test-results");

const PRINT_DATABASE_URL = `
from dev.databases import add_database_suffix
from dev.settings import DevSettings
print(add_database_suffix(DevSettings().database_url, "e2e"))`;

async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return (server.address() as AddressInfo).port;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), "close");
  return port;
}

async function exportPreview(): Promise<void> {
  if (process.env.REUSE_PREVIEW) return;
  await runFile("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: path.dirname(PREVIEW_DIRECTORY),
    env: { ...process.env, ...EXPO_ENVIRONMENT },
  });
}

async function prepareDatabase(dataDirectory: string): Promise<NodeJS.ProcessEnv> {
  const cwd = SERVER_DIRECTORY;
  const { stdout } = await runFile(PYTHON_PATH, ["-c", PRINT_DATABASE_URL], { cwd });
  const env = { ...process.env, DATABASE_URL: stdout.trim(), DEV_DATA_DIRECTORY: dataDirectory };
  await runFile(PYTHON_PATH, ["-m", "dev.prepare", "--reset"], { cwd, env });
  return env;
}

function startPython(
  name: string,
  moduleArguments: string[],
  env: NodeJS.ProcessEnv,
): ChildProcess {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const log = openSync(path.join(LOG_DIRECTORY, `${name}.log`), "w");
  return spawn(PYTHON_PATH, ["-m", ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env,
    stdio: ["ignore", log, log],
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) await once(child, "exit");
}

async function waitForApi(apiUrl: string): Promise<void> {
  const isHealthy = () =>
    fetch(`${apiUrl}/health`).then(
      (response) => response.ok,
      () => false,
    );
  await expect
    .poll(isHealthy, { message: "The API starts; see test-results/api.log", timeout: 60_000 })
    .toBe(true);
}

/** Runs the API, the worker and the exported preview on their own database and free ports. */
export default async function startServers(): Promise<() => Promise<void>> {
  requireServerPackages();
  const dataDirectory = mkdtempSync(path.join(tmpdir(), "hourlay-e2e-"));
  const [environment] = await Promise.all([prepareDatabase(dataDirectory), exportPreview()]);

  const apiPort = String(await findFreePort());
  const apiArguments = ["--factory", "dev.api:create_dev_app", "--port", apiPort];
  const children = [
    startPython("api", ["uvicorn", ...apiArguments, "--timeout-graceful-shutdown=1"], environment),
    startPython("worker", ["dev.worker"], environment),
  ];
  const previewServer = createServer((request, response) =>
    serveFiles(request, response, {
      public: PREVIEW_DIRECTORY,
      rewrites: [{ source: "**", destination: "/index.html" }],
    }),
  );

  async function stopServers(): Promise<void> {
    previewServer.close().closeAllConnections();
    await Promise.all(children.map(stopProcess));
    rmSync(dataDirectory, { recursive: true });
  }

  const apiUrl = `http://127.0.0.1:${apiPort}`;
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${await listenOnFreePort(previewServer)}`;
  process.env.E2E_DATA_DIRECTORY = dataDirectory;
  try {
    await waitForApi(apiUrl);
  } catch (error) {
    await stopServers();
    throw error;
  }
  return stopServers;
}
