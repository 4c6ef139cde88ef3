import path from "node:path";

const PORT_BASE = Number(process.env.E2E_PORT_BASE ?? 8100);

export const PORTS = { api: PORT_BASE, smtp: PORT_BASE + 1, preview: PORT_BASE + 2 };
export const API_URL = `http://localhost:${PORTS.api}`;
export const PREVIEW_URL = `http://localhost:${PORTS.preview}`;
export const PREVIEW_DIRECTORY = path.join(__dirname, "..", "..", "dev");
export const BUNDLE_DIRECTORY = path.join(PREVIEW_DIRECTORY, "dist");
