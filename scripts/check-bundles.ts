/** Exports the iOS and Android bundles, fails when they hold tooling code, and prints their sizes. */

import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { EXPO_ENVIRONMENT, ROOT_DIRECTORY } from "./project";

const FORBIDDEN_SOURCE = /^\/(dev|e2e|scripts|testing)\/|\/node_modules\/react-native-web\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = ["--platform", "ios", "--platform", "android"];
  // React Native ships its Hermes compiler for Linux as an x86-64 binary only.
  const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
  execFileSync(
    "expo",
    [
      "export",
      ...platformArguments,
      ...(canCompileBytecode ? [] : ["--no-bytecode"]),
      "--source-maps",
      "--output-dir",
      outputDirectory,
    ],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT }, stdio: "inherit" },
  );
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function formatTotalSize(filePaths: string[]): string {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundles(outputDirectory: string): void {
  const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, "metadata.json"));
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const bundlePath = path.join(outputDirectory, bundle);
    const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
    // FORBIDDEN_SOURCE relies on this path format.
    if (!sources.includes("/index.ts")) throw new Error(`The ${platform} map lacks /index.ts.`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(", ")}.`);
    }
    const fontPaths = assets
      .filter((asset) => asset.ext === "ttf")
      .map((asset) => path.join(outputDirectory, asset.path));
    console.log(
      `${platform}: ${sources.length} modules, bundle ${formatTotalSize([bundlePath])}, ` +
        `${fontPaths.length} fonts of ${formatTotalSize(fontPaths)}`,
    );
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "hourlay-bundles-"));
try {
  exportBundles(outputDirectory);
  checkBundles(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
