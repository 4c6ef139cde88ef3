import { spawnSync } from "node:child_process";
import path from "node:path";

export const SERVER_DIRECTORY = path.join(__dirname, "..", "server");
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, ".venv", "bin", "python");

export const MISSING_PACKAGES_MESSAGE =
  "Install the server's Python packages with `poetry -C server install`.";

export function hasServerPackages(): boolean {
  return spawnSync(PYTHON_PATH, ["-c", "import aiosmtpd, celery, psycopg, uvicorn"]).status === 0;
}
