import type { ApiClient } from "@/api/client";
import type { ImportAnalysis, ImportPreview } from "@/domain/import-options";
import type { Schemas } from "@/domain/types";

const UPLOAD_TIMEOUT_MS = 300_000;

type ResponseByPath = {
  "/imports/analysis": ImportAnalysis;
  "/imports/preview": ImportPreview;
  "/imports": Schemas["ImportResult"];
};

export type ImportPath = keyof ResponseByPath;

/** Every step sends the file, since the server keeps nothing between them. */
export async function postImportForm<Path extends ImportPath>(
  api: ApiClient,
  path: Path,
  form: FormData,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (fraction: number) => void },
): Promise<ResponseByPath[Path]> {
  const { data } = await api.post<ResponseByPath[Path]>(path, form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { "Content-Type": "multipart/form-data" },
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}
