import { Semaphore } from "async-mutex";

import type { ApiClient } from "@/api/client";
import { type ExportedReport, fetchImageDataUri } from "@/api/exports";

const CONCURRENT_DOWNLOAD_COUNT = 6;

/** Images are data URIs, because the print view on iOS loads no other kind. */
export type PdfImages = { logoUri: string | null; photoUriById: Map<string, string | null> };

export async function fetchPdfImages(
  api: ApiClient,
  reports: ExportedReport[],
  logoUrl: string | null,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<PdfImages> {
  const photoIds = reports
    .flatMap((report) => [report.firstPhotoId, report.afterPhotoId])
    .filter((photoId) => photoId !== null);
  const photoUriById = new Map<string, string | null>();
  const semaphore = new Semaphore(CONCURRENT_DOWNLOAD_COUNT);

  async function fetchPhoto(photoId: string): Promise<void> {
    photoUriById.set(photoId, await fetchImageDataUri(api, `/photos/${photoId}/thumbnail`, signal));
    onProgress(photoUriById.size / photoIds.length);
  }

  const logoUri = logoUrl && (await fetchImageDataUri(api, logoUrl, signal));
  await Promise.all(photoIds.map((photoId) => semaphore.runExclusive(() => fetchPhoto(photoId))));
  return { logoUri, photoUriById };
}
