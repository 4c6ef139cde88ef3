import type { AxiosResponse } from "axios";

import { ApiError } from "@/api/api-error";
import type { ApiClient } from "@/api/client";
import type { ReportDocument } from "@/domain/report";
import type { Schemas } from "@/domain/types";

// A photo of 1 MB takes almost three minutes at 50 kbit/s.
const UPLOAD_TIMEOUT_MS = 180_000;
const HEALTH_TIMEOUT_MS = 10_000;

export type WriteResult = Schemas["ReportWriteResult"];
export type FeedPage = Schemas["ReportFeedPage"];
export type FeedQuery = { afterVersion?: number; beforeVersion?: number; limit: number };
export type PhotoSize = "thumbnail" | "full";

/** A success status alone proves nothing: a captive portal answers 200 to every request. */
function readBody<Body extends object>(
  response: AxiosResponse<Body>,
  requiredKey: keyof Body & string,
): Body {
  if (response.data?.[requiredKey] === undefined) {
    throw new ApiError("unexpected_response", response.status, `The body has no ${requiredKey}`);
  }
  return response.data;
}

/** `serverTime` is the response's `Date` header in milliseconds, or NaN without one. */
export async function fetchFeedPage(
  api: ApiClient,
  query: FeedQuery,
): Promise<{ page: FeedPage; serverTime: number }> {
  const response = await api.get<FeedPage>("/reports", { params: query });
  return {
    page: readBody(response, "feedEpoch"),
    serverTime: Date.parse(String(response.headers.date)),
  };
}

export async function fetchReport(api: ApiClient, reportId: string): Promise<ReportDocument> {
  const path = `/reports/${encodeURIComponent(reportId)}`;
  return readBody(await api.get<ReportDocument>(path), "version");
}

export async function postReport(
  api: ApiClient,
  body: Schemas["CreateReportRequest"],
): Promise<WriteResult> {
  return readBody(await api.post<WriteResult>("/reports", body), "version");
}

export async function patchReport(
  api: ApiClient,
  reportId: string,
  body: Schemas["UpdateReportRequest"],
): Promise<WriteResult> {
  return readBody(await api.patch<WriteResult>(`/reports/${reportId}`, body), "version");
}

export async function postStatusChange(
  api: ApiClient,
  reportId: string,
  body: Schemas["ChangeStatusRequest"],
): Promise<WriteResult> {
  return readBody(await api.post<WriteResult>(`/reports/${reportId}/status`, body), "version");
}

export async function postComment(
  api: ApiClient,
  reportId: string,
  body: Schemas["AddCommentRequest"],
): Promise<WriteResult> {
  return readBody(await api.post<WriteResult>(`/reports/${reportId}/comments`, body), "version");
}

export async function postPhoto(
  api: ApiClient,
  reportId: string,
  form: FormData,
): Promise<WriteResult> {
  const config = { timeout: UPLOAD_TIMEOUT_MS };
  const response = await api.postForm<WriteResult>(`/reports/${reportId}/photos`, form, config);
  return readBody(response, "version");
}

export async function deletePhoto(
  api: ApiClient,
  photoId: string,
  clientId: string,
): Promise<WriteResult> {
  const config = { params: { clientId } };
  return readBody(await api.delete<WriteResult>(`/photos/${photoId}`, config), "version");
}

export function getPhotoUrl(api: ApiClient, photoId: string, size: PhotoSize): string {
  return api.getUri({ url: `/photos/${photoId}${size === "thumbnail" ? "/thumbnail" : ""}` });
}

/** True when Berm's server answers, healthy or not; false for no answer or a captive portal's. */
export async function isServerReachable(api: ApiClient): Promise<boolean> {
  try {
    return (await api.get("/health", { timeout: HEALTH_TIMEOUT_MS })).status === 204;
  } catch (error) {
    return error instanceof ApiError && error.code === "service_unavailable";
  }
}
