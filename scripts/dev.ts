// Starts the backend, Metro for a development build on a phone, and the browser preview.
import { spawnSync } from "node:child_process";
import { parseArgs } from "node:util";

import concurrently from "concurrently";

import {
  hasServerPackages,
  MISSING_PACKAGES_MESSAGE,
  PYTHON_PATH,
  SERVER_DIRECTORY,
} from "./server-python";

const { values: options } = parseArgs({
  options: {
    host: { type: "string", default: "localhost" },
    "api-port": { type: "string", default: "8000" },
    "smtp-port": { type: "string", default: "1025" },
    "metro-port": { type: "string", default: "8081" },
    "preview-port": { type: "string", default: "8082" },
  },
});
const apiUrl = `http://${options.host}:${options["api-port"]}`;

/** Exits when the preparation fails, so that its message is the last line of output. */
function prepareDatabase(): void {
  if (!hasServerPackages()) {
    console.error(MISSING_PACKAGES_MESSAGE);
    process.exit(1);
  }
  const { status } = spawnSync(PYTHON_PATH, ["-m", "dev", "--prepare-only"], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) process.exit(1);
}

function printAddresses(): void {
  console.log(`
Browser preview  http://localhost:${options["preview-port"]}
Metro            http://${options.host}:${options["metro-port"]}
API              ${apiUrl}

Sign-in codes and invitation links are printed below. Ctrl-C stops everything.
`);
}

function startProcesses(): void {
  const env = {
    API_URL: apiUrl,
    EXPO_PUBLIC_API_URL: apiUrl,
    REACT_NATIVE_PACKAGER_HOSTNAME: options.host,
    BROWSER: "none",
  };
  const metroHost = options.host === "localhost" ? "localhost" : "lan";
  const serverArguments = (["host", "api-port", "smtp-port", "preview-port"] as const)
    .map((name) => `--${name} ${options[name]}`)
    .join(" ");
  const { result } = concurrently(
    [
      { name: "server", command: `.venv/bin/python -m dev ${serverArguments}`, cwd: "server" },
      {
        name: "metro",
        command: `expo start dev/phone --dev-client --host ${metroHost} --port ${options["metro-port"]}`,
        env,
      },
      {
        name: "preview",
        command: `expo start dev --web --host localhost --port ${options["preview-port"]}`,
        env,
      },
    ],
    { killOthersOn: ["success", "failure"], prefixColors: ["green", "blue", "magenta"] },
  );
  result.catch(() => (process.exitCode = 1));
}

prepareDatabase();
printAddresses();
startProcesses();
