import type { LocalPhoto, PhotoStage, ReportFields } from "@/domain/report";
import type { IsoInstant, ReportStatus } from "@/domain/types";

export type OutboxChange =
  | { kind: "report"; payload: ReportFields }
  | { kind: "report_update"; payload: Partial<ReportFields> }
  | { kind: "status"; payload: { from: ReportStatus; to: ReportStatus; note: string | null } }
  | { kind: "comment"; payload: { body: string } }
  | { kind: "photo"; payload: LocalPhoto & { stage: PhotoStage } }
  | { kind: "photo_removal"; payload: { photoClientId: string } };

export type OutboxKind = OutboxChange["kind"];

/** `code` is a key of `locales/en/errors.ts`; `fields` names the fields that the server refused. */
export type OutboxError = { code: string; fields: string[] };

export type OutboxItem = OutboxChange & {
  /** The idempotency key. A creation's is also the report's `clientId`. */
  clientId: string;
  reportClientId: string;
  /** When the user acted, on the server's clock. */
  queuedAt: IsoInstant;
  state: "pending" | "failed";
  attemptCount: number;
  lastError: OutboxError | null;
};

export type OutboxItemOf<Kind extends OutboxKind> = Extract<OutboxItem, { kind: Kind }>;

/** An outbox item with the report that it belongs to, as the sync sheet lists it. */
export type OutboxEntry = OutboxItem & { reportTitle: string; reportNumber: number | null };
