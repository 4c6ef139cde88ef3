import { fromByteArray } from "base64-js";

import { hasErrorCode } from "@/api/api-error";
import type { ApiClient } from "@/api/client";
import type { ExportFilters } from "@/domain/export-filters";
import type { Schemas } from "@/domain/types";

const DOWNLOAD_TIMEOUT_MS = 120_000;

export type ExportedReport = Schemas["ExportedReport"];
export type ExportQuery = ExportFilters & { language: Schemas["Language"] };
export type FileExportQuery = ExportQuery & {
  format: Schemas["ExportFormat"];
  decimalSeparator: Schemas["DecimalSeparator"];
};

export async function fetchExportCount(api: ApiClient, params: ExportFilters): Promise<number> {
  return (await api.get<Schemas["ExportCount"]>("/exports/count", { params })).data.reportCount;
}

export async function downloadExportFile(
  api: ApiClient,
  params: FileExportQuery,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const { data } = await api.get<ArrayBuffer>("/exports", {
    params,
    signal,
    responseType: "arraybuffer",
    timeout: DOWNLOAD_TIMEOUT_MS,
    onDownloadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return new Uint8Array(data);
}

export async function fetchExportedReports(
  api: ApiClient,
  query: ExportQuery,
  signal: AbortSignal,
): Promise<ExportedReport[]> {
  const config = { params: { ...query, format: "json" }, signal, timeout: DOWNLOAD_TIMEOUT_MS };
  return (await api.get<Schemas["ExportDocument"]>("/exports", config)).data.items;
}

/** Returns the JPEG at `path` as a data URI, or null when it has been removed. */
export async function fetchImageDataUri(
  api: ApiClient,
  path: string,
  signal: AbortSignal,
): Promise<string | null> {
  try {
    const { data } = await api.get<ArrayBuffer>(path, { signal, responseType: "arraybuffer" });
    return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(data))}`;
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return null;
    throw error;
  }
}
