import type { Schemas } from "@/domain/types";

/** An error response. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: Schemas["ErrorCode"],
    readonly details: object = {},
  ) {
    super(code);
  }
}

export function checkField(field: string, isValid: boolean): void {
  if (!isValid) throw new Refusal(422, "validation_failed", { fields: { [field]: "is invalid" } });
}

export function checkPermitted(isPermitted: boolean): void {
  if (!isPermitted) throw new Refusal(403, "forbidden");
}

export function getById<Row extends { id: string }>(rows: Row[], id: string | undefined): Row {
  const row = rows.find((candidate) => candidate.id === id);
  if (!row) throw new Refusal(404, "not_found");
  return row;
}
