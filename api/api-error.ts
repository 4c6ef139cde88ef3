import { isAxiosError } from "axios";

import type { Schemas } from "@/domain/types";

type ErrorResponse = Schemas["ErrorResponse"];

/**
 * Beyond the server's codes: `network_unreachable` is no response, `request_timeout` is a late one,
 * and `unexpected_response` is one that Berm's server did not write (a proxy or a captive portal).
 */
export type ApiErrorCode =
  ErrorResponse["code"] | "network_unreachable" | "request_timeout" | "unexpected_response";

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly status: number | null,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
    this.name = "ApiError";
  }

  /** The JSON names of the fields that a `validation_failed` response refuses. */
  get invalidFields(): string[] {
    return Object.keys(this.details.fields ?? {});
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

function parseErrorBody(body: unknown): Partial<ErrorResponse> {
  // A failed download carries its JSON error as bytes.
  const isBinary = body instanceof ArrayBuffer || ArrayBuffer.isView(body);
  if (!isBinary) return body ?? {};
  try {
    return JSON.parse(new TextDecoder().decode(body as ArrayBuffer));
  } catch {
    return {};
  }
}

/** Converts an axios failure; any other error is returned unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (!error.response) {
    const hasTimedOut = error.code === "ECONNABORTED" || error.code === "ETIMEDOUT";
    return new ApiError(
      hasTimedOut ? "request_timeout" : "network_unreachable",
      null,
      error.message,
    );
  }
  const { code, message, details } = parseErrorBody(error.response.data);
  const status = error.response.status;
  return new ApiError(code ?? "unexpected_response", status, message ?? error.message, details);
}
