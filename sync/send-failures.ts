import { ApiError, hasErrorCode } from "@/api/api-error";
import type { ApiClient } from "@/api/client";
import { isServerReachable } from "@/api/reports";
import type { OutboxError } from "@/domain/outbox";
import { MissingPhotoFileError } from "@/sync/outbox-requests";

export const MAX_ATTEMPT_COUNT = 10;
const FIRST_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const LATER_RETRY_DELAY_MS = 600_000;
const RETRYABLE_CLIENT_STATUSES = [408, 429];

/** `unreachable` and `unauthenticated` say nothing about the item, so they use no attempt. */
export type SendFailure =
  { cause: "unreachable" } | { cause: "unauthenticated" } | { cause: "item"; error: OutboxError };

/** Returns the delay after the `attemptCount`th failed attempt. */
export function getRetryDelay(attemptCount: number): number {
  return FIRST_RETRY_DELAYS_MS[attemptCount - 1] ?? LATER_RETRY_DELAY_MS;
}

/** Whether the error is the lack of an answer from Berm's server. */
export function isTransportError(error: unknown): boolean {
  return hasErrorCode(error, "network_unreachable", "request_timeout", "unexpected_response");
}

function isRefusal(error: ApiError): boolean {
  const status = error.status ?? 0;
  const isClientError = status >= 400 && status < 500;
  return isClientError && !RETRYABLE_CLIENT_STATUSES.includes(status) && !isTransportError(error);
}

function toOutboxError(error: unknown): OutboxError {
  if (error instanceof ApiError) {
    return { code: error.code, fields: error.invalidFields, isRefusal: isRefusal(error) };
  }
  const isFileMissing = error instanceof MissingPhotoFileError;
  const code = isFileMissing ? "photo_file_missing" : "unknown";
  return { code, fields: [], isRefusal: isFileMissing };
}

export async function classifyFailure(api: ApiClient, error: unknown): Promise<SendFailure> {
  if (hasErrorCode(error, "unauthenticated", "membership_required")) {
    return { cause: "unauthenticated" };
  }
  // The OS reports a connection that carries nothing as online. A second request tells them apart.
  if (isTransportError(error) && !(await isServerReachable(api))) return { cause: "unreachable" };
  return { cause: "item", error: toOutboxError(error) };
}
