// Exports the release bundles for Android and iOS, and fails if either holds development code.
import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const PLATFORMS = ["android", "ios"];
const OUTPUT_DIRECTORY = "dist";
// Source maps name modules relative to the project root, with a leading slash.
const DEVELOPMENT_MODULE = /^\/?(dev|e2e)\//;
const ENTRY_MODULE = /^\/?index\.ts$/;

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo", "static", "js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), "utf8");
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

function checkBundle(platform: string): void {
  const modules = listBundledModules(platform);
  if (!modules.some((module) => ENTRY_MODULE.test(module))) {
    throw new Error(`The ${platform} source map does not list index.ts`);
  }
  const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE.test(module));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentModules.join(", ")}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/ or e2e/`);
}

execFileSync(
  "expo",
  [
    "export",
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    "--source-maps",
    // Expo ships no Hermes compiler for Linux on Arm.
    ...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
  ],
  { stdio: "inherit" },
);
PLATFORMS.forEach(checkBundle);
